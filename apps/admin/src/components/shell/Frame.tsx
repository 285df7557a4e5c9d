import { settingsSchema } from "@sales-crm/domain";
import { useQuery } from "@tanstack/react-query";
import { clsx } from "clsx";
import { CloudOff, Menu, PanelLeftClose, PanelLeftOpen, X } from "lucide-react";
import { type ReactNode, Suspense, useState } from "react";

import { NextStep } from "@/components/start/NextStep";
import { IconButton } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { Loaded, Skeleton } from "@/components/ui/Loaded";
import { get } from "@/lib/api";
import { SETTINGS_PATH, SettingsContext } from "@/lib/company";
import { LIVE, useCount, useList } from "@/lib/queries";
import { orders } from "@/lib/resources";

import { Brand } from "./Brand";
import { Sidebar } from "./Sidebar";

const COLLAPSED_KEY = "sales-crm.admin.sidebar-collapsed";

export function Frame({ children }: { children: ReactNode }): ReactNode {
  const settings = useQuery({
    queryKey: [SETTINGS_PATH],
    queryFn: () => get(SETTINGS_PATH, settingsSchema),
  });
  // Asked again and again on every page, so it also tells when the server stops answering.
  const waiting = useList(orders, { status: "sent", pageSize: 1 }, LIVE);
  const toConfirm = waiting.data?.total ?? 0;
  const counts = { toConfirm, isNewCompany: useCount(orders) === 0 && toConfirm === 0 };
  const [collapsed, setCollapsed] = useState(() => localStorage.getItem(COLLAPSED_KEY) === "true");
  const [menuOpen, setMenuOpen] = useState(false);
  const closeMenu = (): void => setMenuOpen(false);

  function toggleSidebar(): void {
    localStorage.setItem(COLLAPSED_KEY, String(!collapsed));
    setCollapsed(!collapsed);
  }

  return (
    <div className="flex">
      <div
        className={clsx(
          "sticky top-0 h-dvh shrink-0 max-lg:hidden print:hidden",
          collapsed ? "w-16" : "w-60",
        )}
      >
        <Sidebar collapsed={collapsed} {...counts}>
          <IconButton
            label={collapsed ? "Expand the sidebar" : "Collapse the sidebar"}
            icon={collapsed ? PanelLeftOpen : PanelLeftClose}
            onClick={toggleSidebar}
          />
        </Sidebar>
      </div>
      {menuOpen && (
        <Dialog aria-label="Menu" onDismiss={closeMenu}>
          <div className="h-full w-64">
            <Sidebar {...counts} onNavigate={closeMenu}>
              <IconButton label="Close" icon={X} onClick={closeMenu} />
            </Sidebar>
          </div>
        </Dialog>
      )}
      <div className="min-w-0 flex-1">
        <header className="flex h-14 items-center gap-1 border-b border-line bg-card px-2 lg:hidden print:hidden">
          <IconButton label="Menu" icon={Menu} onClick={() => setMenuOpen(true)} />
          <Brand />
        </header>
        {waiting.isError && (
          <div role="alert" className="sticky top-0 z-30 bg-card">
            <p className="flex items-center justify-center gap-2 bg-amber-tint px-4 py-2 text-caption font-semibold text-amber">
              <CloudOff className="size-4 shrink-0" />
              The server is not answering, so this page may be out of date. Trying again…
            </p>
          </div>
        )}
        <main className="mx-auto max-w-7xl p-4 sm:p-6">
          <Loaded query={settings}>
            {(value) => (
              <SettingsContext value={value}>
                {counts.isNewCompany && <NextStep />}
                <Suspense fallback={<Skeleton />}>{children}</Suspense>
              </SettingsContext>
            )}
          </Loaded>
        </main>
      </div>
    </div>
  );
}
