import { Controller, Delete, Get, Param, Post, Res } from "@nestjs/common";
import { type Product, limits, productSchema, text } from "@sales-crm/domain";
import type { Response } from "express";

import { AdminOnly } from "../common/access";
import { Reply } from "../common/reply";
import { TakesFile, TheFile, type Upload } from "../common/upload";
import { Id } from "../common/validation";
import { PicturesService } from "./pictures.service";

@Controller()
export class PicturesController {
  constructor(private readonly pictures: PicturesService) {}

  @Get("pictures/:name")
  async show(
    @Param("name", { schema: text("The name", 100) }) name: string,
    @Res() response: Response,
  ): Promise<void> {
    const content = await this.pictures.content(name);
    response
      .set("Cache-Control", "private, max-age=31536000, immutable")
      .type("webp")
      .send(content);
  }

  @Post("office/products/:id/picture")
  @AdminOnly()
  @TakesFile("A picture", limits.pictureBytes)
  @Reply(productSchema)
  attach(@Id() id: string, @TheFile() file: Upload): Promise<Product> {
    return this.pictures.attach(id, file);
  }

  @Delete("office/products/:id/picture")
  @AdminOnly()
  @Reply(productSchema)
  remove(@Id() id: string): Promise<Product> {
    return this.pictures.remove(id);
  }

  @Post("office/pictures")
  @AdminOnly()
  @TakesFile("A picture", limits.pictureBytes)
  @Reply(productSchema)
  attachByFileName(@TheFile() file: Upload): Promise<Product> {
    return this.pictures.attachByFileName(file);
  }
}
