import { Controller } from "@nestjs/common";
import { productInputSchema, productSchema } from "@sales-crm/domain";

import { RecordsController } from "../common/records.controller";
import { ProductsService } from "./products.service";

@Controller("office/products")
export class ProductsController extends RecordsController({
  item: productSchema,
  input: productInputSchema,
}) {
  constructor(products: ProductsService) {
    super(products);
  }
}
