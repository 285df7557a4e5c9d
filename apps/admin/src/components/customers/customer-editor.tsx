import { type OfficeCustomer, customerInputSchema } from "@sales-crm/domain";

import { TerritoryField, TextField } from "@/components/form/fields";
import type { Editor } from "@/components/records/RecordForm";
import { customers } from "@/lib/resources";
import { optionalText } from "@/lib/typing";

export const customerEditor: Editor<OfficeCustomer> = {
  resource: customers,
  schema: customerInputSchema,
  blank: {
    code: "",
    name: "",
    address1: "",
    town: "",
    postcode: "",
    phone: null,
    email: null,
    territoryId: null,
  },
  blame: { code_in_use: "code" },
  deleting:
    "The customer leaves the lists here and on the tablets. Any orders stay in the reports.",
  Fields: () => (
    <>
      <TextField name="name" label="Name" span="twoThirds" />
      <TextField name="code" label="Code" span="third" />
      <TerritoryField hint="Its reps get this customer, and its history, with their next sync." />
      <TextField name="address1" label="Address" />
      <TextField name="town" label="Town" span="twoThirds" />
      <TextField name="postcode" label="Postcode" span="third" />
      <TextField name="phone" label="Phone" type="tel" typing={optionalText} span="half" />
      <TextField name="email" label="Email" type="email" typing={optionalText} span="half" />
    </>
  ),
};
