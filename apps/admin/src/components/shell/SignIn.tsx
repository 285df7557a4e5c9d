import { credentialsSchema } from "@sales-crm/domain";
import type { ReactNode } from "react";

import { TextField } from "@/components/form/fields";
import { FieldGrid, Form, FormError, Submit, useWireForm } from "@/components/form/Form";
import { Notice } from "@/components/ui/Notice";

import { Brand } from "./Brand";
import { signIn } from "./session";

export function SignIn({ sessionEnded }: { sessionEnded: boolean }): ReactNode {
  const form = useWireForm(credentialsSchema, { email: "", password: "" });
  return (
    <main className="mx-auto flex min-h-dvh max-w-md flex-col justify-center gap-5 p-4">
      <div className="card rounded-[20px] p-2 shadow-xl sm:p-3">
        <header className="p-5">
          <Brand />
          <h1 className="mt-6 text-[1.75rem]/9 font-bold tracking-tight">Head office</h1>
          <p className="text-muted">Receive orders, and keep the tablets up to date.</p>
        </header>
        <Form form={form} onSubmit={signIn} blame={{ wrong_password: "password" }}>
          <FieldGrid>
            {sessionEnded && (
              <Notice tone="amber">
                Your session has ended. Sign in to carry on where you were.
              </Notice>
            )}
            <TextField name="email" label="Email" type="email" autoComplete="username" />
            <TextField
              name="password"
              label="Password"
              type="password"
              autoComplete="current-password"
            />
            <FormError />
            <Submit className="col-span-full mt-1">Sign in</Submit>
          </FieldGrid>
        </Form>
      </div>
      <p className="text-center text-muted">
        Taking orders?{" "}
        <a href="/app/" className="link">
          Open the tablet app
        </a>
      </p>
    </main>
  );
}
