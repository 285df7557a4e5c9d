import type { ReactNode } from "react";

import { Failure } from "@/components/ui/Loaded";
import { Modal } from "@/components/ui/Modal";
import { useRecord } from "@/lib/queries";
import type { Identified, Resource } from "@/lib/resources";

interface OpenRecordProps<Item extends Identified> {
  resource: Resource<Item>;
  id: string;
  onClose: () => void;
  children: (record: Item) => ReactNode;
}

/** Reads the record that the address names, which need not be on the page of the list. */
export function OpenRecord<Item extends Identified>(props: OpenRecordProps<Item>): ReactNode {
  const { resource, id, onClose, children } = props;
  const { data, error, refetch } = useRecord<Item>(resource, id);
  if (data) return children(data);
  return (
    error && (
      <Modal title={`This ${resource.one}`} width="narrow" onClose={onClose}>
        <Failure title="It could not be opened" error={error} onRetry={() => refetch()} />
      </Modal>
    )
  );
}
