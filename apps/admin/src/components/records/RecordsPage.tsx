import { type LucideIcon, Plus } from "lucide-react";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { SearchField } from "@/components/ui/SearchField";
import type { Column } from "@/components/ui/Table";
import { useList } from "@/lib/queries";
import type { Identified } from "@/lib/resources";
import { useUrlState } from "@/lib/url-state";

import { OpenRecord } from "./OpenRecord";
import { type Editor, RecordForm } from "./RecordForm";
import { RecordList } from "./RecordList";
import { TerritoryFilter } from "./TerritoryFilter";

const NEW = "new";

interface RecordsPageProps<Item extends Identified> {
  title: string;
  subtitle: ReactNode;
  editor: Editor<Item>;
  columns: Column<Item>[];
  /** `action` replaces the button that adds a record. */
  empty: { icon: LucideIcon; text: string; action?: ReactNode };
  actions?: ReactNode;
  /** Whether the records belong to territories, and so can be filtered by one. */
  byTerritory?: boolean;
  preset?: FieldValues;
}

/** The list, search and form of any record that head office maintains. */
export function RecordsPage<Item extends Identified>(props: RecordsPageProps<Item>): ReactNode {
  const { title, subtitle, editor, columns, empty, actions, byTerritory, preset } = props;
  const { resource } = editor;
  const url = useUrlState();
  const { id, search, territoryId } = url.params;
  const filter = { search, territoryId };
  const query = useList(resource, { ...filter, page: url.page });

  return (
    <Page
      title={title}
      subtitle={subtitle}
      actions={
        <>
          {actions}
          <Button look="primary" icon={Plus} onClick={() => url.open(NEW)}>
            New {resource.one}
          </Button>
        </>
      }
    >
      <div role="search" className="flex max-w-2xl flex-wrap gap-2">
        <SearchField
          label={`Search ${resource.many}`}
          value={search}
          onChange={(search) => url.filter({ search })}
        />
        {byTerritory && <TerritoryFilter />}
      </div>
      <RecordList
        resource={resource}
        query={query}
        filter={filter}
        columns={columns}
        empty={
          <EmptyState icon={empty.icon} title={`No ${resource.many} yet`} text={empty.text}>
            {empty.action ?? (
              <Button look="tinted" onClick={() => url.open(NEW)}>
                Add the first {resource.one}
              </Button>
            )}
          </EmptyState>
        }
      />
      {id === NEW && (
        <RecordForm
          editor={editor}
          preset={{ ...preset, ...(territoryId && { territoryId }) }}
          onClose={url.close}
        />
      )}
      {id && id !== NEW && (
        <OpenRecord key={id} resource={resource} id={id} onClose={url.close}>
          {(record) => <RecordForm editor={editor} record={record} onClose={url.close} />}
        </OpenRecord>
      )}
    </Page>
  );
}
