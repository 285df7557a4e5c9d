import { useMutation } from "@tanstack/react-query";
import { Trash } from "lucide-react";
import { type ComponentType, type ReactNode, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { toast } from "sonner";
import { z } from "zod";

import {
  FieldGrid,
  Form,
  FormError,
  Submit,
  changedValues,
  useWireForm,
} from "@/components/form/Form";
import { useLeaveGuard } from "@/components/form/use-leave-guard";
import { useAsk } from "@/components/ui/Ask";
import { Button } from "@/components/ui/Button";
import { Modal, ModalFooter, type ModalWidth } from "@/components/ui/Modal";
import { http, refresh } from "@/lib/api";
import type { Identified, Resource } from "@/lib/resources";

/** All that differs between the forms of two kinds of record. */
export interface Editor<Item extends Identified> {
  resource: Resource<Item>;
  schema: z.ZodObject;
  /** For a record that exists, where its rules differ from a new one's. */
  editSchema?: z.ZodObject;
  blank: FieldValues;
  Fields: ComponentType<{ record: Item | undefined }>;
  width?: ModalWidth;
  blame?: Record<string, string>;
  /** Stores what does not travel with the record. */
  afterSave?: (saved: Item, values: FieldValues) => Promise<unknown>;
  /** What deleting does, said before it is done. */
  deleting: string;
}

interface RecordFormProps<Item extends Identified> {
  editor: Editor<Item>;
  record?: Item;
  /** What a new record starts with, beyond the editor's blank. */
  preset?: FieldValues;
  onClose: (saved?: Item) => void;
}

export function RecordForm<Item extends Identified>(props: RecordFormProps<Item>): ReactNode {
  const { editor, preset, onClose } = props;
  const { resource, Fields } = editor;
  const ask = useAsk();
  // Follows each save, so that when `afterSave` fails, trying again does not create a second record.
  const [record, setRecord] = useState(props.record);
  const stored = { ...editor.blank, ...(record ? z.encode(resource.schema, record) : preset) };
  const form = useWireForm((record && editor.editSchema) ?? editor.schema, stored);
  const mayLeave = useLeaveGuard(form.formState.isDirty);

  async function leave(): Promise<void> {
    if (await mayLeave()) onClose();
  }

  async function save(values: FieldValues): Promise<void> {
    const reply = record
      ? await http.patch(`${resource.path}/${record.id}`, changedValues(stored, values))
      : await http.post(resource.path, values);
    const saved = resource.schema.parse(reply.data);
    setRecord(saved);
    try {
      await editor.afterSave?.(saved, form.getValues());
    } finally {
      await refresh();
    }
    toast.success(`Saved ${resource.nameOf(saved)}`);
    onClose(saved);
  }

  const removal = useMutation({
    mutationFn: ({ id }: Item) => http.delete(`${resource.path}/${id}`),
    onError: ({ message }) => form.setError("root", { message }),
    onSuccess(_reply, removed) {
      toast.success(`Deleted ${resource.nameOf(removed)}`);
      onClose();
      void refresh();
    },
  });

  async function remove(item: Item): Promise<void> {
    const title = `Delete ${resource.nameOf(item)}?`;
    if (await ask({ title, text: editor.deleting, yes: "Delete", no: "Keep it" }))
      removal.mutate(item);
  }

  return (
    <Modal
      title={`${record ? "Edit" : "New"} ${resource.one}`}
      width={editor.width}
      onClose={leave}
    >
      <Form form={form} onSubmit={save} blame={editor.blame}>
        <FieldGrid>
          <Fields record={record} />
        </FieldGrid>
        <ModalFooter>
          <div className="w-full empty:hidden">
            <FormError />
          </div>
          {record && (
            <Button
              look="quietDanger"
              icon={Trash}
              className="mr-auto -ml-2"
              busy={removal.isPending}
              onClick={() => remove(record)}
            >
              Delete
            </Button>
          )}
          <Button onClick={leave}>Cancel</Button>
          <Submit>Save</Submit>
        </ModalFooter>
      </Form>
    </Modal>
  );
}
