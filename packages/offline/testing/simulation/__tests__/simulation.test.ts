import { randomUUID } from "node:crypto";

import { afterEach, describe, expect, it, vi } from "vitest";

import { Drafts } from "../../../src/orders/drafts";
import { fakeServer, simulate } from "../simulate";

const brokenPromise = (options) =>
  simulate({ seed: 1, runs: 300, shrink: false, ...options }).then(
    () => "None",
    (error) => error.cause.message,
  );

afterEach(() => vi.restoreAllMocks());

describe("the simulation", () => {
  it("finds every promise kept", async () => {
    const seen = { queued: 0, restored: 0 };
    await simulate({
      seed: 1,
      runs: 100,
      afterEach({ reps, restored }) {
        for (const rep of reps) seen.queued += rep.queued.size;
        seen.restored += Number(restored);
      },
    });
    expect(seen.queued).toBeGreaterThan(200);
    expect(seen.restored).toBeGreaterThan(10);
  });

  it("catches a server that stores a replayed order again", async () => {
    const forgetful = (schedule) => {
      const server = fakeServer(schedule);
      const transport = async (request) => {
        const answer = await server.transport(request);
        if (request.path === "/orders" && answer.status === 200) {
          await server.transport({ ...request, body: { ...request.body, id: randomUUID() } });
        }
        return answer;
      };
      return { ...server, transport };
    };
    expect(await brokenPromise({ server: forgetful })).toBe("Head office has an order twice");
  });

  it("catches a Send that is not one transaction", async () => {
    const { send } = Drafts.prototype;
    vi.spyOn(Drafts.prototype, "send").mockImplementation(async function (draft) {
      await this.discard(draft.id);
      await send.call(this, draft);
    });
    expect(await brokenPromise()).toBe("A draft is lost");
  });
});
