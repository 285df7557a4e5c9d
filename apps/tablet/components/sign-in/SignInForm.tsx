import { zodResolver } from "@hookform/resolvers/zod";
import { credentialsSchema } from "@sales-crm/domain";
import { messageOf } from "@sales-crm/offline";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";

import { Button, IconButton, Notice, TextField } from "@/components/ui";
import { ownServer } from "@/lib/device/instance";
import { serverAddressField, serverProblem } from "@/lib/session/server-address";
import { getPreferences } from "@/stores/preferences";
import { signIn, startSession } from "@/stores/session";

const formSchema = credentialsSchema.extend({
  server: ownServer === null ? serverAddressField : z.string(),
});

interface SignInFormProps {
  /** Why the user is here again. */
  notice?: string;
  storeFailed?: boolean;
}

export function SignInForm({ notice, storeFailed }: SignInFormProps): ReactNode {
  const { serverAddress, lastEmail } = getPreferences();
  const { clearErrors, control, formState, getValues, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { server: ownServer ?? serverAddress, email: lastEmail, password: "" },
  });
  const [passwordShown, setPasswordShown] = useState(false);
  const [foundServer, setFoundServer] = useState<string | null>(null);
  const typedServer = useWatch({ control, name: "server" });

  async function checkServer(): Promise<boolean> {
    const typed = getValues("server");
    const address = serverAddressField.safeParse(typed);
    const problem = address.success
      ? await serverProblem(address.data)
      : address.error.issues[0]?.message;
    // An answer about an address that has since been changed says nothing of the new one.
    if (typed !== getValues("server")) return false;
    if (problem) setError("server", { message: problem });
    else clearErrors("server");
    setFoundServer(problem ? null : typed);
    return !problem;
  }

  const submit = handleSubmit(async ({ server, ...credentials }) => {
    // The password goes only to a server that has shown itself to be ours.
    if (ownServer === null && !(await checkServer())) return;
    await signIn(server, credentials).catch((error: unknown) =>
      setError("root", { message: messageOf(error) }),
    );
  });

  return (
    <>
      {notice && <Notice tone="blue" message={notice} />}
      {storeFailed && (
        <Notice
          tone="amber"
          message="This tablet could not read your saved sign-in. Your work is untouched."
          action={<Button variant="plain" tone="amber" label="Try again" onPress={startSession} />}
        />
      )}
      {ownServer === null && (
        <TextField
          control={control}
          name="server"
          label="Server address"
          placeholder="crm.example.com"
          hint={typedServer === foundServer ? "Server found." : "Head office gives you this."}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          onBlur={checkServer}
          onSubmitEditing={() => setFocus("email")}
        />
      )}
      <TextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("password")}
      />
      <TextField
        control={control}
        name="password"
        label="Password"
        secureTextEntry={!passwordShown}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
        trailing={
          <IconButton
            icon={passwordShown ? "eye-off-outline" : "eye-outline"}
            label={passwordShown ? "Hide what is typed" : "Show what is typed"}
            onPress={() => setPasswordShown(!passwordShown)}
          />
        }
      />
      {formState.errors.root?.message && <Notice message={formState.errors.root.message} />}
      <Button large label="Sign in" busy={formState.isSubmitting} onPress={submit} />
    </>
  );
}
