import type { Catalogue } from "@sales-crm/offline";
import { useEffect, useSyncExternalStore } from "react";

import { useEngine } from "./engine";

/** Loads the catalogue before the pad needs it, and again after a sync that changed a product. */
export function useCatalogueAhead(): void {
  const { products, sync } = useEngine();
  useEffect(() => {
    const loadWhenQuiet = (): void => {
      const { ready, running } = sync.status;
      // A screen that needs the catalogue asks again, and shows the failure.
      if (ready && (!running || !products.catalogue)) products.load().catch(() => undefined);
    };
    loadWhenQuiet();
    return sync.statusChanges.subscribe(loadWhenQuiet);
  }, [products, sync]);
}

/** Null until it has been loaded once. */
export function useCatalogue(): Catalogue | null {
  const { products } = useEngine();
  return useSyncExternalStore(products.changes.subscribe, () => products.catalogue);
}
