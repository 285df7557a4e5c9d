import { type Territory, territoryInputSchema } from "@sales-crm/domain";

import { TextField } from "@/components/form/fields";
import type { Editor } from "@/components/records/RecordForm";
import { territories } from "@/lib/resources";

export const territoryEditor: Editor<Territory> = {
  resource: territories,
  schema: territoryInputSchema,
  blank: { name: "" },
  width: "narrow",
  deleting: "A territory can be deleted only when no customer or user belongs to it.",
  Fields: () => <TextField name="name" label="Name" hint="Such as North, or City centre." />,
};
