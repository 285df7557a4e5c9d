import { type Product, productInputSchema } from "@sales-crm/domain";
import type { ReactNode } from "react";

import { CheckField, TextField } from "@/components/form/fields";
import type { Editor } from "@/components/records/RecordForm";
import { useCompany } from "@/lib/company";
import { products } from "@/lib/resources";
import { optionalText, price, wholeNumber } from "@/lib/typing";

import { PictureField, savePicture } from "./PictureField";

function ProductFields(): ReactNode {
  const { currency } = useCompany().settings;
  const priced = { typing: price, inputMode: "decimal", span: "third" } as const;
  const counted = { typing: wholeNumber, inputMode: "numeric", span: "third" } as const;
  return (
    <>
      <TextField name="name" label="Name" span="twoThirds" />
      <TextField name="sku" label="SKU" span="third" />
      <TextField name="caseSize" label="Case size" hint="Units in a case." {...counted} />
      <TextField
        name="casePrice"
        label="Case price"
        hint={`${currency}, before tax.`}
        {...priced}
      />
      <TextField name="unitPrice" label="Unit price" hint="For one split." {...priced} />
      <TextField
        name="category"
        label="Category"
        typing={optionalText}
        span="twoThirds"
        hint="Reps can narrow the order pad to a category."
      />
      <TextField
        name="slideOrder"
        label="Slide order"
        hint="Lowest is presented first."
        {...counted}
      />
      <TextField name="description" label="Description" rows={2} />
      <PictureField />
      <CheckField
        name="active"
        label="Active"
        hint="Untick to withdraw it. Past orders keep it; new ones with it are refused."
      />
    </>
  );
}

export const productEditor: Editor<Product> = {
  resource: products,
  schema: productInputSchema,
  blank: {
    sku: "",
    name: "",
    description: "",
    category: null,
    caseSize: "",
    casePrice: "",
    unitPrice: "",
    active: true,
    slideOrder: 0,
    imageUrl: null,
  },
  blame: { code_in_use: "sku" },
  Fields: ProductFields,
  afterSave: savePicture,
  deleting:
    "It leaves the catalogue for good. Past orders keep it. To withdraw it for a while, untick Active instead.",
};
