import { parse } from "node:path";

import { Injectable } from "@nestjs/common";
import { type Product, codeKey } from "@sales-crm/domain";
import { and, eq, inArray, isNull, sql } from "drizzle-orm";

import { ApiError, found } from "../common/api-error";
import type { Upload } from "../common/upload";
import { Database } from "../db/database";
import { pictures, products } from "../db/schema";
import { type RenderedPicture, fileNames, renderPicture } from "./render-picture";

@Injectable()
export class PicturesService {
  constructor(private readonly database: Database) {}

  async content(name: string): Promise<Buffer> {
    const rows = await this.database.orm.select().from(pictures).where(eq(pictures.name, name));
    return found(rows, "picture").content;
  }

  async attach(productId: string, file: Upload): Promise<Product> {
    return this.replace(productId, await renderPicture(file.buffer, file.originalname));
  }

  /** "ABC-1.jpg" goes to the product whose SKU is ABC-1. */
  async attachByFileName(file: Upload): Promise<Product> {
    const sku = parse(file.originalname).name.normalize();
    const [product] = await this.database.orm
      .select({ id: products.id })
      .from(products)
      .where(eq(products.skuKey, codeKey(sku.replaceAll("\0", ""))));
    if (!product) {
      const message = `"${file.originalname}" matches no product: none has the SKU "${sku}"`;
      throw new ApiError(422, "product_unavailable", message);
    }
    return this.attach(product.id, file);
  }

  remove(productId: string): Promise<Product> {
    return this.replace(productId, null);
  }

  private replace(productId: string, picture: RenderedPicture | null): Promise<Product> {
    return this.database.write(async (tx, stamp) => {
      // Products may share a picture, so one must not drop it just as another takes it up.
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext('sales-crm pictures'))`);
      const listed = and(eq(products.id, productId), isNull(products.deletedAt));
      const before = found(await tx.select().from(products).where(listed), "product");
      const imageUrl = picture?.imageUrl ?? null;
      if (imageUrl === before.imageUrl) return before;

      if (picture) await tx.insert(pictures).values(picture.files).onConflictDoNothing();
      const after = await tx
        .update(products)
        .set({ imageUrl, changedAt: stamp })
        .where(listed)
        .returning();
      const old = before.imageUrl;
      if (old && (await tx.$count(products, eq(products.imageUrl, old))) === 0)
        await tx.delete(pictures).where(inArray(pictures.name, fileNames(old)));
      return found(after, "product");
    });
  }
}
