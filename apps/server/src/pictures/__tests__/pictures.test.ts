import { pictureUrl } from "@sales-crm/domain";
import sharp from "sharp";
import { expect, it } from "vitest";

import { describeServer, fileForm, pullAfter } from "../../../testing/harness";

const photo = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: "orange" } });

describeServer("pictures", (t) => {
  const upload = ({ id }, content) =>
    t.office.request("POST", `/office/products/${id}/picture`, fileForm("photo.jpg", content));

  async function served(imageUrl, size) {
    const response = await fetch(t.url + pictureUrl(imageUrl, size), {
      headers: { authorization: `Bearer ${t.rep.token}` },
    });
    expect(response.headers.get("cache-control")).toContain("immutable");
    const { width, height, exif } = await sharp(await response.arrayBuffer()).metadata();
    return { width, height, exif };
  }

  it("turns a phone's photo upright, in two sizes, and tells the tablets", async () => {
    const product = await t.office.addProduct();
    const onItsSide = await photo(3000, 1500).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { changes } = await pullAfter(t.rep, () => upload(product, onItsSide));
    const [{ imageUrl }] = changes.products;
    expect(await served(imageUrl, "slide")).toEqual({ width: 600, height: 1200 });
    expect(await served(imageUrl, "thumbnail")).toEqual({ width: 160, height: 320 });
  });

  it("keeps a picture that another product shares when one gives it up", async () => {
    const [first, second] = [await t.office.addProduct(), await t.office.addProduct()];
    const content = await photo(40, 50).png().toBuffer();
    const { imageUrl } = (await upload(first, content)).body;
    expect((await upload(second, content)).body.imageUrl).toBe(imageUrl);
    await t.office.delete(`/office/products/${first.id}/picture`);

    expect((await t.office.get(`/office/products/${first.id}`)).imageUrl).toBeNull();
    expect(await served(imageUrl, "slide")).toMatchObject({ width: 40 });
  });

  it("matches a file's name to a SKU, and names a file that matches none", async () => {
    const { id } = await t.office.addProduct({ sku: "Thé-007" });
    const content = await photo(30, 30).png().toBuffer();
    const post = (name) => t.office.request("POST", "/office/pictures", fileForm(name, content));
    expect((await post("thé-007.PNG")).body).toMatchObject({ id, imageUrl: expect.any(String) });
    expect(await post("7.png")).toMatchObject({
      status: 422,
      body: { error: { message: expect.stringContaining("7.png") } },
    });
  });

  it.each([
    ["text", () => "SKU,Name", /picture/i],
    [
      "an SVG, which can name other files",
      () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      /picture/i,
    ],
    ["over 15 MB", () => Buffer.alloc(16 * 1024 * 1024), /15 MB/],
    ["over 50 megapixels", () => photo(8000, 7000).png().toBuffer(), /50 megapixels/],
  ])("refuses a file that is %s", async (_, content, message) => {
    const product = await t.office.addProduct();
    const { status, body } = await upload(product, await content());
    expect([413, 422]).toContain(status);
    expect(body.error.message).toMatch(message);
    expect((await t.office.get(`/office/products/${product.id}`)).imageUrl).toBeNull();
  });
});
