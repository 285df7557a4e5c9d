import { formatCount } from "@sales-crm/domain";
import { clsx } from "clsx";
import { useCombobox } from "downshift";
import { ChevronDown, X } from "lucide-react";
import { type ComponentProps, type ReactNode, useState } from "react";
import { useDebounce } from "use-debounce";

import type { Params } from "@/lib/api";
import { useList, useRecord } from "@/lib/queries";
import type { Identified, Resource } from "@/lib/resources";

import { IconButton } from "./Button";
import { TYPING_PAUSE } from "./SearchField";
import { TwoLines } from "./Table";

const SUGGESTIONS = 20;

interface PickerProps<Item extends Identified> {
  label: string;
  placeholder: string;
  resource: Resource<Item>;
  params?: Params;
  value: string | undefined;
  onChange: (id: string | undefined) => void;
  input?: ComponentProps<"input">;
}

/** Chooses one record of any number, by searching on the server. */
export function Picker<Item extends Identified>(props: PickerProps<Item>): ReactNode {
  const { label, resource, value, onChange } = props;
  const [isOpen, setOpen] = useState(false);
  const [typed, setTyped] = useState("");
  const [search] = useDebounce(typed.trim(), TYPING_PAUSE);
  const params = { ...props.params, search: search || undefined, pageSize: SUGGESTIONS };
  const found = useList(resource, params, { enabled: isOpen });
  // Enter must never choose from the matches of an earlier search.
  const page = search === typed.trim() && !found.isPlaceholderData ? found.data : undefined;
  const items = page?.items ?? [];
  const chosen =
    useRecord<Item>(resource, value).data ?? found.data?.items.find(({ id }) => id === value);
  const chosenName = chosen ? resource.nameOf(chosen) : "";

  const { getInputProps, getMenuProps, getItemProps, highlightedIndex } = useCombobox({
    items,
    inputId: props.input?.id,
    selectedItem: null,
    inputValue: isOpen ? typed : chosenName,
    defaultHighlightedIndex: 0,
    itemToString: (item) => (item ? resource.nameOf(item) : ""),
    onIsOpenChange(changes) {
      setOpen(changes.isOpen);
      if (!changes.isOpen) setTyped("");
    },
    stateReducer: (_state, { type, changes }) =>
      type === useCombobox.stateChangeTypes.InputBlur
        ? { ...changes, selectedItem: null }
        : changes,
    onSelectedItemChange: ({ selectedItem }) => selectedItem && onChange(selectedItem.id),
  });

  const named = { "aria-labelledby": undefined };
  return (
    <div className="relative min-w-0 flex-1 basis-40">
      <input
        className="control truncate pr-10"
        maxLength={200}
        placeholder={chosenName || props.placeholder}
        {...getInputProps({
          ...props.input,
          ...named,
          "aria-label": label,
          onFocus: ({ currentTarget }) => currentTarget.select(),
          onChange: ({ currentTarget }) => setTyped(currentTarget.value),
        })}
      />
      {value ? (
        <IconButton
          label={`Clear ${label.toLowerCase()}`}
          icon={X}
          className="absolute top-0 right-0 *:size-4"
          onClick={() => onChange(undefined)}
        />
      ) : (
        <ChevronDown className="pointer-events-none absolute top-3.5 right-3 size-4 text-muted" />
      )}
      <div hidden={!isOpen} className="card absolute z-20 mt-1 w-full p-1 shadow-xl sm:min-w-64">
        <ul
          className="max-h-64 overflow-y-auto"
          {...getMenuProps({ ...named, "aria-label": "Matches" })}
        >
          {isOpen &&
            items.map((item, index) => (
              <li
                key={item.id}
                className={clsx(
                  "flex min-h-11 cursor-pointer items-center rounded-xl px-3 py-1.5",
                  index === highlightedIndex && "bg-blue-tint",
                )}
                {...getItemProps({ item, index })}
              >
                <TwoLines detail={resource.detailOf?.(item)}>{resource.nameOf(item)}</TwoLines>
              </li>
            ))}
        </ul>
        <p className="px-3 py-2 text-caption text-muted empty:hidden">
          {isOpen && (found.error?.message ?? remark(page?.total, resource.many))}
        </p>
      </div>
    </div>
  );
}

function remark(total: number | undefined, many: string): string | undefined {
  if (total === undefined) return "Searching…";
  if (total === 0) return `No ${many} found`;
  if (total > SUGGESTIONS) return `Type to search ${formatCount(total - SUGGESTIONS)} more`;
}
