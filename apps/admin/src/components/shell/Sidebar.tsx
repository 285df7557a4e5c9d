import { formatCount } from "@sales-crm/domain";
import { clsx } from "clsx";
import {
  ChartColumn,
  ClipboardList,
  Flag,
  Inbox,
  ListChecks,
  LogOut,
  type LucideIcon,
  Map,
  Package,
  Settings,
  Store,
  Users,
} from "lucide-react";
import Link from "next/link";
import { usePathname } from "next/navigation";
import type { ReactNode } from "react";
import { toast } from "sonner";

import { IconButton } from "@/components/ui/Button";

import { Brand } from "./Brand";
import { signOut, useSession } from "./session";

interface Destination {
  title: string;
  href: string;
  icon: LucideIcon;
  startsGroup?: boolean;
}

const START: Destination = { title: "Get started", href: "/start/", icon: Flag };
const ORDERS: Destination = { title: "Orders", href: "/orders/", icon: Inbox };

const DESTINATIONS: Destination[] = [
  ORDERS,
  { title: "Reports", href: "/reports/", icon: ChartColumn },
  { title: "Products", href: "/products/", icon: Package, startsGroup: true },
  { title: "Customers", href: "/customers/", icon: Store },
  { title: "Territories", href: "/territories/", icon: Map },
  { title: "Users", href: "/users/", icon: Users },
  { title: "Profile questions", href: "/profile-questions/", icon: ListChecks, startsGroup: true },
  { title: "Surveys", href: "/surveys/", icon: ClipboardList },
  { title: "Settings", href: "/settings/", icon: Settings, startsGroup: true },
];

interface SidebarProps {
  toConfirm: number;
  /** Until the first order arrives. */
  isNewCompany: boolean;
  collapsed?: boolean;
  onNavigate?: () => void;
  /** The button that puts it away. */
  children: ReactNode;
}

export function Sidebar({
  toConfirm,
  isNewCompany,
  collapsed,
  onNavigate,
  children,
}: SidebarProps): ReactNode {
  const path = usePathname();
  const user = useSession().data;

  return (
    <aside className="flex h-full flex-col border-r border-line bg-card">
      <div
        className={clsx(
          "flex h-16 shrink-0 items-center justify-between px-2.5",
          !collapsed && "pl-4",
        )}
      >
        {!collapsed && <Brand />}
        {children}
      </div>
      <nav aria-label="Sections" className="flex-1 space-y-0.5 overflow-y-auto px-2.5 py-1">
        {(isNewCompany ? [START, ...DESTINATIONS] : DESTINATIONS).map((destination) => {
          const { title, href, icon: Icon, startsGroup } = destination;
          return (
            <Link
              key={href}
              href={href}
              title={collapsed ? title : undefined}
              aria-current={path.startsWith(href) ? "page" : undefined}
              onClick={onNavigate}
              className={clsx(
                "relative flex h-11 items-center gap-3 rounded-xl px-3 font-medium text-muted hover:bg-quiet hover:text-ink",
                "aria-[current]:bg-brand aria-[current]:text-white",
                startsGroup && "mt-4",
              )}
            >
              <Icon className="size-5 shrink-0" />
              <span className={collapsed ? "sr-only" : "flex-1"}>{title}</span>
              {destination === ORDERS && toConfirm > 0 && (
                <span
                  className={clsx(
                    "rounded-full bg-[#fcd34d] text-center font-bold text-[#451a03]",
                    collapsed
                      ? "absolute -top-0.5 -right-1 px-1.5 text-[0.625rem]/4"
                      : "px-2 text-xs/5",
                  )}
                >
                  {formatCount(toConfirm)}
                  <span className="sr-only"> to confirm</span>
                </span>
              )}
            </Link>
          );
        })}
      </nav>
      <div className="flex items-center border-t border-line p-2.5">
        {!collapsed && (
          <div className="min-w-0 flex-1 pl-2 *:truncate">
            <p className="font-semibold">{user?.name}</p>
            <p className="text-caption text-muted">{user?.email}</p>
          </div>
        )}
        <IconButton
          label="Sign out"
          icon={LogOut}
          data-leaves
          onClick={() => signOut().catch((error: Error) => toast.error(error.message))}
        />
      </div>
    </aside>
  );
}
