import fs from "node:fs";
import { fileURLToPath } from "node:url";

import { act, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { Image } from "expo-image";
import { router } from "expo-router";
import { AppState } from "react-native";

import { currentWorkspace } from "@/stores/session";
import {
  appIsOpen,
  headOffice,
  launchAndSignIn,
  launchApp,
  press,
  quitApp,
  runningEngine,
  sendOrder,
  syncNow,
  type,
} from "@/testing/app";
import { device } from "@/testing/device";
import { cacheFolder } from "@/testing/file-system";

describe("a waiting order leaves", () => {
  async function orderWaitingAsSignalReturns() {
    const { server, office, network, rep } = headOffice();
    const [customer, product] = [office.addCustomer(), office.addProduct()];
    await launchAndSignIn(rep);
    network.offline = true;
    await sendOrder(customer.id, product);
    await syncNow();
    network.offline = false;
    expect(runningEngine().sync.status.running).toBe(false);
    return server;
  }

  /** At once, so that it cannot have been the retry timer's doing. */
  async function expectRoundToStartAndSend(server, signal) {
    await act(async () => {
      signal();
      await Promise.resolve();
      expect(runningEngine().sync.status.running).toBe(true);
    });
    await waitFor(() => expect(server.list("orders")).toHaveLength(1));
    await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());
  }

  it.each([true, false])(
    "when the network changes, whose isConnected is %s",
    async (isConnected) => {
      await expectRoundToStartAndSend(await orderWaitingAsSignalReturns(), () =>
        device.networkListeners.forEach((listener) => listener({ isConnected })),
      );
    },
  );

  it("when the app comes to the foreground", async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    await expectRoundToStartAndSend(await orderWaitingAsSignalReturns(), () =>
      jest
        .mocked(AppState.addEventListener)
        .mock.calls.forEach(([, listener]) => listener("active")),
    );
  });
});

describe("SQLite", () => {
  it("has one durable file for each user", async () => {
    const { rep } = headOffice();
    await launchAndSignIn(rep);
    expect([...device.disks.keys()]).toEqual([`user-${rep.id}.db`]);
    expect(device.disks.get(`user-${rep.id}.db`).rows("PRAGMA synchronous")).toEqual([
      { synchronous: 2 },
    ]);
  });

  it("says so when it cannot be opened, and opens on a retry", async () => {
    await launchAndSignIn(headOffice().rep);
    await quitApp();
    jest
      .spyOn(device.sqlite, "openDatabaseAsync")
      .mockRejectedValueOnce(new Error("disk I/O error"));
    await launchApp();
    await screen.findByText("disk I/O error");
    await press("Try again");
    expect(await appIsOpen()).toBeOnTheScreen();
  });

  it("keeps a form as it was typed when the tablet is full", async () => {
    const { rep } = headOffice();
    await launchAndSignIn(rep);
    await act(async () => router.push("/customers/new"));
    await type("Name", "Corner Shop");
    await type("Code", "C001");
    device.disks.get(`user-${rep.id}.db`).fillAtOutbox();
    await press("Save");
    await screen.findByText(/storage may be full/);
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Corner Shop");
  });
});

describe("a product's picture", () => {
  const webp = Buffer.from("RIFF\x08\0\0\0WEBPdata", "latin1");

  async function cachedOnThePad() {
    const { office, network, rep } = headOffice();
    const customer = office.addCustomer();
    office.addProduct({ imageUrl: "/pictures/abc.webp" });
    axios.defaults.adapter = async (config) =>
      config.url.startsWith("/pictures/") && !network.offline
        ? { status: 200, headers: {}, config, data: Uint8Array.from(webp).buffer }
        : network.adapter(config);
    await launchAndSignIn(rep);
    await waitFor(() =>
      expect(currentWorkspace().pictures.progress).toMatchObject({ wanted: 2, missing: 0 }),
    );
    const pad = `/customers/${customer.id}/pad`;
    await act(async () => router.push(pad));
    return { network, pad };
  }

  const shownFile = () =>
    waitFor(() => fs.readFileSync(fileURLToPath(screen.UNSAFE_getByType(Image).props.source)));

  it("still loads offline after the app's folder has moved", async () => {
    const { network, pad } = await cachedOnThePad();
    await quitApp();
    cacheFolder.move();
    network.offline = true;
    await launchApp(pad);
    expect(await shownFile()).toEqual(webp);
  });

  it("gives way to a placeholder when the cache is emptied, and returns with a sync", async () => {
    await cachedOnThePad();
    await shownFile();
    cacheFolder.empty();
    await act(async () => screen.UNSAFE_getByType(Image).props.onError());
    expect(screen.UNSAFE_queryByType(Image)).toBeNull();

    await syncNow();
    expect(await shownFile()).toEqual(webp);
  });
});
