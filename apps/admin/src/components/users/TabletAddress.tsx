import type { ReactNode } from "react";

/** Where a rep signs in. */
export function TabletAddress(): ReactNode {
  const isLocal = ["localhost", "127.0.0.1", "[::1]"].includes(location.hostname);
  return (
    <>
      Reps sign in at{" "}
      <a href="/app/" target="_blank" className="link wrap-anywhere">
        {location.origin}/app/
      </a>
      {isLocal
        ? ", which opens on this computer only."
        : `, or give the installed app the server address ${location.origin}.`}
    </>
  );
}
