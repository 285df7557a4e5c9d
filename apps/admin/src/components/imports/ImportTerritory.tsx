import { Plus } from "lucide-react";
import { type ReactNode, useState } from "react";

import { Field } from "@/components/form/Field";
import { RecordForm } from "@/components/records/RecordForm";
import { territoryEditor } from "@/components/territories/territory-editor";
import { Button } from "@/components/ui/Button";
import { Picker } from "@/components/ui/Picker";
import { territories } from "@/lib/resources";

const LABEL = "Territory for new customers";

interface ImportTerritoryProps {
  value: string | undefined;
  onChange: (id: string | undefined) => void;
}

/** A territory can be added here, so that the file and its columns need not be chosen again. */
export function ImportTerritory({ value, onChange }: ImportTerritoryProps): ReactNode {
  const [adding, setAdding] = useState(false);
  return (
    <div className="border-t border-line p-5">
      <Field label={LABEL} hint="Customers that you already have stay where they are.">
        {(control) => (
          <div className="flex max-w-xl flex-wrap gap-2">
            <Picker
              label={LABEL}
              placeholder="Choose a territory"
              resource={territories}
              value={value}
              onChange={onChange}
              input={control}
            />
            <Button icon={Plus} onClick={() => setAdding(true)}>
              New territory
            </Button>
          </div>
        )}
      </Field>
      {adding && (
        <RecordForm
          editor={territoryEditor}
          onClose={(saved) => {
            setAdding(false);
            if (saved) onChange(saved.id);
          }}
        />
      )}
    </div>
  );
}
