import { aCall, faults } from "@sales-crm/offline/testing";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  appIsOpen,
  headOffice,
  launchAndSignIn,
  launchApp,
  press,
  quitApp,
  runningEngine,
  sendOrder,
  submitSignIn,
  type,
} from "@/testing/app";
import { device } from "@/testing/device";

async function leaveAnOrderWaiting() {
  const company = headOffice();
  const { office, network, rep } = company;
  const [customer, product] = [office.addCustomer(), office.addProduct()];
  await launchAndSignIn(rep);
  network.offline = true;
  await sendOrder(customer.id, product);
  await quitApp();
  return company;
}

describe("the server's address", () => {
  async function enterAddress(address) {
    await launchApp();
    await type("Server address", address);
    await act(async () => fireEvent(screen.getByLabelText("Server address"), "blur"));
  }

  it("is checked on entry", async () => {
    headOffice();
    await enterAddress("crm.example.com");
    expect(await screen.findByText("Server found.")).toBeOnTheScreen();
  });

  it("is refused without a request when it is no address", async () => {
    const { network } = headOffice();
    await enterAddress("head office");
    expect(await screen.findByText(/^Enter an address such as/)).toBeOnTheScreen();
    expect(network.requests).toEqual([]);
  });

  it.each([
    ["no answer", faults.loseRequest, /^No answer from this address/],
    ["another product", faults.htmlPage(200), /it is not a Sales CRM server/],
    [
      "another version",
      async () => ({ status: 200, body: { product: "sales-crm", apiVersion: 99 } }),
      /different versions/,
    ],
  ])("tells %s apart, and sends it no password", async (_, fault, message) => {
    const { network, rep } = headOffice();
    network.inject(fault, "/health");
    await launchApp();
    await submitSignIn(rep.email);
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(network.requests.map(({ path }) => path)).toEqual(["/health"]);
  });

  it("can change without losing unsent work", async () => {
    const { server, network, rep } = await leaveAnOrderWaiting();
    device.keychain.clear();
    network.offline = false;
    await launchApp();
    expect(await screen.findByLabelText("Server address")).toHaveDisplayValue(
      "https://crm.example.com",
    );
    await submitSignIn(rep.email, "192.168.1.20:3000");
    await waitFor(() => expect(server.list("orders")).toHaveLength(1));
  });
});

describe("the secure store", () => {
  it("opens the app offline from a stored token, with the waiting order", async () => {
    await leaveAnOrderWaiting();
    await launchApp();
    expect(await screen.findByText("Offline – 1 item waiting")).toBeOnTheScreen();
  });

  it("offers a retry when it throws, and the local data is untouched", async () => {
    await leaveAnOrderWaiting();
    device.keychainBroken = true;
    await launchApp();
    await screen.findByText(/could not read your saved sign-in/);

    device.keychainBroken = false;
    await press("Try again");
    expect(await screen.findByText("Offline – 1 item waiting")).toBeOnTheScreen();
  });

  it("lets the rep sign in and send when it can neither read nor write", async () => {
    const { server, network, rep } = await leaveAnOrderWaiting();
    device.keychainBroken = true;
    network.offline = false;
    await launchApp();
    await submitSignIn(rep.email);
    await screen.findByText(/could not keep your sign-in/);
    await waitFor(() => expect(server.list("orders")).toHaveLength(1));
  });

  it("opens Sign-in when what it holds is not a session", async () => {
    headOffice();
    device.keychain.set("session", "\u0000garbled");
    await launchApp();
    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });

  it("is emptied by signing out", async () => {
    await launchAndSignIn(headOffice().rep);
    expect(device.keychain.size).toBe(1);
    await press("Settings", "tab");
    await press("Sign out");
    await act(async () =>
      fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1)),
    );
    await screen.findByText("You are signed out.");
    expect(device.keychain.size).toBe(0);
  });
});

describe("the first sync", () => {
  it("can be retried when it is cut off", async () => {
    const { network, rep } = headOffice();
    network.inject(faults.hang, "/sync");
    await launchApp();
    await submitSignIn(rep.email);
    await screen.findByText("Head office did not answer in time.");

    network.heal();
    await press("Try again");
    expect(await appIsOpen()).toBeOnTheScreen();
  });

  it("lets the rep in while history is still arriving", async () => {
    const { server, office, network, rep } = headOffice();
    const customerId = office.addCustomer().id;
    for (let call = 0; call < 30; call++) office.addPastCall(aCall({ customerId }));
    server.pageSize = 10;
    const secondPage = network.hold(({ query }) => query?.page !== undefined);
    await launchAndSignIn(rep);
    expect(runningEngine().sync.status).toMatchObject({ running: true, lastSyncAt: null });
    secondPage.release();
  });
});
