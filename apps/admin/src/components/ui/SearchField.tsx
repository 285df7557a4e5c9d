import { Search } from "lucide-react";
import { type ReactNode, useState } from "react";
import { useDebouncedCallback } from "use-debounce";

export const TYPING_PAUSE = 200;

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string | undefined;
  onChange: (search: string) => void;
}

export function SearchField({ label, placeholder, value, onChange }: SearchFieldProps): ReactNode {
  // While the field has the focus it leads; otherwise it follows the address.
  const [typed, setTyped] = useState<string>();
  const search = useDebouncedCallback(onChange, TYPING_PAUSE);
  return (
    <div className="relative min-w-0 flex-1 basis-56">
      <Search className="pointer-events-none absolute top-3.5 left-3 size-4 text-muted" />
      <input
        type="search"
        aria-label={label}
        placeholder={placeholder ?? label}
        maxLength={200}
        className="control pl-9"
        value={typed ?? value ?? ""}
        onChange={({ target }) => {
          setTyped(target.value);
          search(target.value.trim());
        }}
        onBlur={() => {
          search.flush();
          setTyped(undefined);
        }}
      />
    </div>
  );
}
