import { type LineType, type OrderLine, inWholeCases } from "@sales-crm/domain";
import { type LineConcern, lineConcern } from "@sales-crm/offline";
import { type ReactNode, memo } from "react";
import { View } from "react-native";

import { LineSummary } from "@/components/orders/LineSummary";
import { NO_CHARGE, describeTerms, lineDetail } from "@/components/orders/wording";
import { Button, Text, Touchable } from "@/components/ui";
import { radius, space, themedStyles, usePalette } from "@/lib/design";
import { useLine } from "@/stores/draft";

import type { Pad } from "./pad";
import { packSize } from "./wording";

interface DraftLineProps {
  pad: Pad;
  productId: string;
  lineType: LineType;
}

export const DraftLine = memo(function DraftLine({
  pad,
  productId,
  lineType,
}: DraftLineProps): ReactNode {
  const styles = useStyles();
  const { store, catalogue, money } = pad;
  const line = useLine(store, productId, lineType);
  if (!line) return null;
  const concern = lineConcern(line, catalogue, store.draft.refusal);
  const showSku = catalogue.sharesName(productId) || concern?.kind === "withdrawn";
  const charge = lineType === "sale" ? money(line.lineTotal) : NO_CHARGE;
  return (
    <View role="group" aria-label={`${line.name}, ${lineType} line`} style={styles.line}>
      <Touchable
        aria-label={`Change ${line.name}, ${lineDetail(line, showSku, money)}, ${charge}`}
        onPress={() => pad.openKeypad({ line })}
      >
        <LineSummary
          line={line}
          imageUrl={catalogue.find(productId)?.imageUrl ?? null}
          showSku={showSku}
          money={money}
        />
      </Touchable>
      {concern && <Concern {...remedy(pad, line, concern)} lineName={line.name} />}
    </View>
  );
});

interface Remedy {
  message: string;
  tone: "red" | "amber";
  label: string;
  apply: () => void;
}

function remedy({ store, money }: Pad, line: OrderLine, concern: LineConcern): Remedy {
  if (concern.kind === "newTerms") {
    const { product } = concern;
    const onSale = line.lineType === "sale";
    return {
      message: `Now ${onSale ? describeTerms(product, money) : `a ${packSize(product.caseSize)}`}`,
      tone: "amber",
      label: onSale ? "Use new price" : "Use new size",
      apply: () => store.takeNewTerms(line, product),
    };
  }
  const fix =
    concern.kind === "quantity"
      ? {
          label: "Convert",
          apply: () => store.setQuantity(line, inWholeCases(line, line.caseSize)),
        }
      : { label: "Remove", apply: () => store.remove(line) };
  return { message: concern.message, tone: "red", ...fix };
}

function Concern({ message, tone, label, apply, lineName }: Remedy & { lineName: string }) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={[styles.concern, { backgroundColor: palette[tone].tint }]}>
      <Text variant="caption" tone={tone} style={styles.message}>
        {message}
      </Text>
      <Button
        variant="plain"
        tone={tone}
        label={label}
        aria-label={`${label}: ${lineName}`}
        onPress={apply}
        style={styles.remedy}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { borderBottomWidth: 1, borderBottomColor: palette.border },
  concern: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    marginBottom: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.control,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 110, paddingVertical: space.xs },
  remedy: { paddingHorizontal: space.md },
}));
