import { Logger } from "@nestjs/common";
import { expect, it, vi } from "vitest";

import { aCustomer, describeServer, refusal } from "../../../testing/harness";

describeServer("bad input", (t) => {
  it("refuses malformed JSON without quoting it", async () => {
    const answer = await t.stranger.request("POST", "/auth/login", '{"password": hunter2}');
    expect(answer).toMatchObject(
      refusal(400, "invalid_request", { message: "The request is not valid JSON" }),
    );
  });

  it("refuses a body that is missing, of another type or no object", async () => {
    for (const [body, type] of [
      [undefined],
      ["a=1", "application/x-www-form-urlencoded"],
      ["[]"],
      ["null"],
    ]) {
      const answer = await t.rep.request(
        "POST",
        "/orders",
        body,
        type ? { "content-type": type } : {},
      );
      expect(answer).toMatchObject(refusal(400, "invalid_request"));
    }
  });

  it("names the limit of a body that is too large", async () => {
    expect(await t.rep.request("POST", "/orders", { note: "x".repeat(2 ** 21) })).toMatchObject(
      refusal(413, "too_large", { message: "A request can be at most 2 MB" }),
    );
  });

  it("names each field at fault, and text that cannot be stored", async () => {
    expect(
      await t.rep.request("POST", "/customers", aCustomer({ name: " ", town: "a\0b" })),
    ).toMatchObject(
      refusal(400, "invalid_request", {
        details: {
          fields: {
            name: "Name is required",
            town: "Town holds a character that cannot be stored",
          },
        },
      }),
    );
  });

  it("answers an unknown route, a bad id and a bad address in the same shape", async () => {
    expect(await t.office.request("GET", "/nowhere")).toMatchObject(refusal(404, "not_found"));
    for (const path of [
      "/office/products/7",
      "/office/products/%E0",
      "/office/products?pageSize=201",
    ]) {
      expect(await t.office.request("GET", path)).toMatchObject(refusal(400, "invalid_request"));
    }
  });

  it("logs a failed query without its parameters, and tells the caller nothing of it", async () => {
    const log = vi.spyOn(Logger.prototype, "error").mockImplementation(() => {});
    await t.database.orm.execute(
      "alter table users add constraint broken check (name <> 'Unlucky')",
    );
    const answer = await t.office.request("POST", "/office/users", {
      name: "Unlucky",
      email: "u@example.com",
      password: "a password",
    });

    expect(answer).toMatchObject(refusal(500, "internal"));
    expect(JSON.stringify(answer.body)).not.toContain("broken");
    expect(String(log.mock.calls)).toContain('"broken"');
    expect(String(log.mock.calls)).not.toContain("argon2");
    log.mockRestore();
  });
});
