import { type OfficeUser, type Role, passwordField, userInputSchema } from "@sales-crm/domain";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { CheckField, SelectField, TerritoryField, TextField } from "@/components/form/fields";
import type { Editor } from "@/components/records/RecordForm";
import { Notice } from "@/components/ui/Notice";
import { users } from "@/lib/resources";

export const roleLabels: Record<Role, string> = { rep: "Rep", admin: "Administrator" };

function UserFields({ record }: { record: OfficeUser | undefined }): ReactNode {
  const { role, territoryId } = useWatch();
  return (
    <>
      <TextField name="name" label="Name" span="half" />
      <TextField name="email" label="Email" type="email" span="half" hint="They sign in with it." />
      <SelectField
        name="role"
        label="Role"
        options={roleLabels}
        span="half"
        hint="Only an administrator can open this panel."
      />
      <TerritoryField span="half" />
      {role === "rep" && !territoryId && (
        <Notice tone="amber">Without a territory, this rep's tablet has no customers.</Notice>
      )}
      <TextField
        name="password"
        label={record ? "New password" : "Password"}
        type="password"
        autoComplete="new-password"
        hint={
          record
            ? "Leave it blank to keep the present one."
            : "At least 8 characters. No mail is sent, so pass it on yourself."
        }
      />
      {record && (
        <CheckField
          name="disabled"
          label="Disabled"
          hint="They cannot sign in or sync. Orders still on their tablet wait there."
        />
      )}
    </>
  );
}

export const userEditor: Editor<OfficeUser> = {
  resource: users,
  schema: userInputSchema,
  editSchema: userInputSchema.extend({ password: passwordField.or(z.literal("")) }),
  blank: { name: "", email: "", role: "rep", territoryId: null, password: "", disabled: false },
  Fields: UserFields,
  deleting:
    "They can never sign in again, so orders still on their tablet will not arrive. The orders that you have stay. To shut them out for a while, tick Disabled instead.",
};
