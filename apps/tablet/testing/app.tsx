import AsyncStorage from "@react-native-async-storage/async-storage";
import { FakeServer, Network, REP_PASSWORD, aLine } from "@sales-crm/offline/testing";
import { act, cleanup, fireEvent, render, screen } from "@testing-library/react-native";
import axios from "axios";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/build/testing-library/mock-config";

import { setPreferences } from "@/stores/preferences";
import { usePrompts } from "@/stores/prompts";
import { currentWorkspace, useSession } from "@/stores/session";

import { device } from "./device";
import { cacheFolder } from "./file-system";

process.env.EXPO_ROUTER_IMPORT_MODE = "sync";

/** A fake head office with one rep. Every request of the app goes to it, through `network`. */
export function headOffice() {
  const server = new FakeServer();
  const network = new Network(server.transport);
  axios.defaults.adapter = network.adapter;
  return { server, office: server.office, network, rep: server.office.addRep() };
}

/** Starts the whole app, with its real routes, on the stand-in device. */
export async function launchApp(location = "/") {
  // Sync runs by itself, as on a device, so updates come outside `act` and tests wait for them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<ExpoRoot context={getMockContext("./app")} location={location} />);
  await act(async () => {});
}

export async function quitApp() {
  cleanup();
  await currentWorkspace()?.close();
  useSession.setState(useSession.getInitialState(), true);
  usePrompts.setState(usePrompts.getInitialState(), true);
}

export async function press(name: string | RegExp, role: "button" | "tab" | "radio" = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function submitSignIn(email: string, address = "crm.example.com") {
  await type("Server address", address);
  await type("Email", email);
  await type("Password", REP_PASSWORD);
  await press("Sign in");
}

export const appIsOpen = () => screen.findByRole("tab", { name: "Outbox" });

export async function launchAndSignIn({ email }: { email: string }) {
  await launchApp();
  await submitSignIn(email);
  await appIsOpen();
}

export const runningEngine = () => currentWorkspace()!.engine;

export const syncNow = () => act(() => runningEngine().sync.now());

/** Queues one case through the running app's engine, for tests that are not about the pad. */
export async function sendOrder(customerId: string, product: Parameters<typeof aLine>[0]) {
  const { drafts } = runningEngine();
  const draft = { ...(await drafts.openFor(customerId)), lines: [aLine(product)] };
  await act(() => drafts.send(draft));
  return draft.id;
}

afterEach(async () => {
  await quitApp();
  device.wipe();
  cacheFolder.empty();
  setPreferences({ serverAddress: "", lastEmail: "" });
  await AsyncStorage.clear();
});
