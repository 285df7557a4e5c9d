import { zodResolver } from "@hookform/resolvers/zod";
import { type Customer, type CustomerDetails, customerDetailsSchema } from "@sales-crm/domain";
import { RuleError, messageOf } from "@sales-crm/offline";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Button, Card, Field, Header, Notice, Screen, Text, TextField } from "@/components/ui";
import { space } from "@/lib/design";
import { useLocalQuery, useUser } from "@/lib/engine";
import { useLeaveGuard } from "@/lib/leave-guard";

interface CustomerFormProps {
  /** Absent for a new customer. */
  customer?: Customer;
  /** Stores the details, and gives what to do next. */
  save: (details: CustomerDetails) => Promise<() => void>;
  /** Given the function that lets the form be left without a question. */
  action?: (release: () => void) => ReactNode;
}

const valuesOf = (customer?: Customer): CustomerDetails => ({
  name: customer?.name ?? "",
  code: customer?.code ?? "",
  address1: customer?.address1 ?? "",
  town: customer?.town ?? "",
  postcode: customer?.postcode ?? "",
  phone: customer?.phone ?? "",
  email: customer?.email ?? "",
});

export function CustomerForm({ customer, save, action }: CustomerFormProps): ReactNode {
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(customerDetailsSchema),
    // A change from head office reaches the fields that the rep has not touched, so Save keeps it.
    values: valuesOf(customer),
    resetOptions: { keepDirtyValues: true },
  });
  const release = useLeaveGuard(Object.keys(formState.dirtyFields).length > 0);
  const { territoryId } = useUser();
  const { data: territories } = useLocalQuery(["territories"], ["territories"], (engine) =>
    engine.company.territories(),
  );
  const territory = territories?.find(({ id }) => id === (customer?.territoryId ?? territoryId));

  const submit = handleSubmit(async ({ phone, email, ...details }) => {
    try {
      const goOn = await save({ ...details, phone: phone || null, email: email || null });
      release();
      goOn();
    } catch (error) {
      const field = error instanceof RuleError && error.field === "code" ? "code" : "root";
      setError(field, { message: messageOf(error) }, { shouldFocus: field === "code" });
    }
  });

  const field = (name: keyof CustomerDetails, next?: keyof CustomerDetails) =>
    ({
      control,
      name,
      // The shop's details, not the rep's own that a browser or a keyboard would offer.
      autoComplete: "off",
      autoCorrect: false,
      enterKeyHint: next ? "next" : "done",
      onSubmitEditing: () => (next ? setFocus(next) : void submit()),
    }) as const;

  return (
    <Screen
      width="form"
      header={
        <Header
          back
          title={customer ? "Edit customer" : "New customer"}
          subtitle={customer?.name ?? "Only the name and the code are needed"}
          action={action?.(release)}
        />
      }
      footer={
        <>
          {formState.errors.root?.message && <Notice message={formState.errors.root.message} />}
          <Button large label="Save" busy={formState.isSubmitting} onPress={submit} />
        </>
      }
    >
      <Card style={styles.card}>
        <View style={styles.pair}>
          <TextField
            {...field("name", "code")}
            label="Name"
            autoCapitalize="words"
            style={styles.wide}
          />
          <TextField
            {...field("code", "address1")}
            label="Code"
            autoCapitalize="characters"
            style={styles.slim}
          />
        </View>
        <TextField {...field("address1", "town")} label="Address" autoCapitalize="words" />
        <View style={styles.pair}>
          <TextField
            {...field("town", "postcode")}
            label="Town"
            autoCapitalize="words"
            style={styles.wide}
          />
          <TextField
            {...field("postcode", "phone")}
            label="Postcode"
            autoCapitalize="characters"
            style={styles.slim}
          />
        </View>
        <View style={styles.pair}>
          <TextField
            {...field("phone", "email")}
            label="Phone"
            inputMode="tel"
            style={styles.slim}
          />
          <TextField
            {...field("email")}
            label="Email"
            inputMode="email"
            autoCapitalize="none"
            style={styles.wide}
          />
        </View>
        <Field label="Territory" hint="Only head office can change it.">
          <Text>{territory?.name ?? "None yet"}</Text>
        </Field>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  pair: { flexDirection: "row", flexWrap: "wrap", gap: space.lg },
  wide: { flexGrow: 2, flexBasis: 240 },
  slim: { flexGrow: 1, flexBasis: 140 },
});
