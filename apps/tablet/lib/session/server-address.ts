import { API_VERSION } from "@sales-crm/domain";
import { ApiClient, NOT_OUR_SERVER } from "@sales-crm/offline";
import { z } from "zod";

const ADDRESS_FORM = "Enter an address such as crm.example.com or 192.168.1.20:3000";
const PLAIN_HTTP = "Outside your own network the address must start with https://";

/** A pattern rather than `URL`, whose React Native version accepts nearly anything. */
const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d-]+(?:\.[a-z\d-]+)*)(:\d{1,5})?(?:\/(?:app|admin)?\/?)?$/;

/** Private IPv4 ranges, `.local` names and names without a dot. */
const LOCAL_HOST =
  /^(?:(?:(?:10|127)\.\d+|192\.168|172\.(?:1[6-9]|2\d|3[01]))\.\d+\.\d+|.+\.local|[^.]+)$/;

/** Turns what a rep types into an origin. A password crosses plain HTTP only on a local network. */
export const serverAddressField = z.string().transform((typed, context) => {
  const [, scheme, host, port = ""] = ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  const isLocal = host !== undefined && LOCAL_HOST.test(host);
  if (host === undefined || (scheme === "http" && !isLocal)) {
    context.addIssue(host === undefined ? ADDRESS_FORM : PLAIN_HTTP);
    return z.NEVER;
  }
  return `${scheme ?? (isLocal ? "http" : "https")}://${host}${port}`;
});

/** Why a rep cannot sign in at this address, or null if they can. It sends no credentials. */
export async function serverProblem(serverUrl: string): Promise<string | null> {
  const reply = await new ApiClient({ serverUrl }).health();
  if (reply.outcome === "ok") {
    return reply.value.apiVersion === API_VERSION
      ? null
      : "This app and the server are different versions. Ask head office which to update.";
  }
  if (reply === NOT_OUR_SERVER) {
    return "Something answered, but it is not a Sales CRM server. Check the address, or whether this Wi-Fi needs you to sign in.";
  }
  return reply.outcome === "unreachable"
    ? "No answer from this address. Check it and your connection."
    : reply.message;
}
