import { passwordChangeSchema } from "@sales-crm/domain";
import { type ReactNode, useState } from "react";
import { toast } from "sonner";
import { z } from "zod";

import { TextField } from "@/components/form/fields";
import { FieldGrid, Form, FormError, Submit, useWireForm } from "@/components/form/Form";
import { useSession } from "@/components/shell/session";
import { Section } from "@/components/ui/Page";
import { http } from "@/lib/api";

/** A slip in a password that cannot be seen would lock the administrator out. */
const typedTwice = passwordChangeSchema
  .extend({ repeated: z.string() })
  .refine(({ newPassword, repeated }) => newPassword === repeated, {
    path: ["repeated"],
    message: "The two passwords differ",
  });

export function OwnPassword(): ReactNode {
  // A new key empties the form.
  const [changes, setChanges] = useState(0);
  return (
    <Section title="Your password" subtitle={useSession().data?.email}>
      <PasswordForm key={changes} onChanged={() => setChanges(changes + 1)} />
    </Section>
  );
}

function PasswordForm({ onChanged }: { onChanged: () => void }): ReactNode {
  const form = useWireForm(typedTwice, { currentPassword: "", newPassword: "", repeated: "" });

  async function change({ repeated, ...passwords }: Record<string, string>): Promise<void> {
    await http.post("/auth/password", passwords);
    toast.success("Password changed");
    onChanged();
  }

  const secret = { type: "password", span: "third", autoComplete: "new-password" } as const;
  return (
    <Form form={form} onSubmit={change} blame={{ wrong_password: "currentPassword" }}>
      <FieldGrid>
        <TextField
          name="currentPassword"
          label="Current password"
          {...secret}
          autoComplete="current-password"
        />
        <TextField
          name="newPassword"
          label="New password"
          {...secret}
          hint="At least 8 characters."
        />
        <TextField name="repeated" label="New password again" {...secret} />
        <FormError />
        <Submit className="col-span-full justify-self-end">Change password</Submit>
      </FieldGrid>
    </Form>
  );
}
