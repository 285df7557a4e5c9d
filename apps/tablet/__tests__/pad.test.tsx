import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { padLayout } from "@/components/pad/layout";
import { headOffice, launchAndSignIn, press, runningEngine, syncNow, type } from "@/testing/app";
import { device } from "@/testing/device";

async function atThePad() {
  const { server, office, network, rep } = headOffice();
  office.addProduct({ name: "Orange juice" });
  const customer = office.addCustomer();
  await launchAndSignIn(rep);
  network.offline = true;
  await act(async () => router.push(`/customers/${customer.id}/pad`));
  return { server, network, disk: [...device.disks.values()][0] };
}

it("takes an order on the keypad with no signal, and delivers it later", async () => {
  const { server, network } = await atThePad();
  await press(/type the cases of Orange juice/);
  await press("2");
  await type("Splits", "5");
  await press("Done");
  await press("Send");
  await screen.findByText("Waiting on this tablet");

  network.offline = false;
  await syncNow();
  await screen.findByText("Received by head office");
  expect(server.list("orders")).toMatchObject([{ total: 6050, lines: [{ cases: 2, splits: 5 }] }]);
});

it("keeps the draft, and does not call it queued, when the tablet is full at Send", async () => {
  const { disk } = await atThePad();
  disk.fillAtOutbox();
  await press("Add a case of Orange juice");
  await press("Send");
  await screen.findByText("Saved on this tablet");
  await screen.findByText(/This tablet could not save that/);
  expect(await runningEngine().drafts.list()).toMatchObject([{ total: 2400 }]);
  expect(await runningEngine().outbox.list()).toEqual([]);

  disk.makeRoom();
  await press("Send");
  expect(await screen.findByText("Waiting on this tablet")).toBeVisible();
});

it("gives large system text fewer columns, and the order a sheet when it no longer fits beside them", () => {
  const at = (fontScale) => padLayout({ width: 1180, height: 820, fontScale });
  expect(at(1)).toEqual({ orderWidth: 342, columns: 4, compact: false });
  expect(at(1.3)).toEqual({ orderWidth: 445, columns: 3, compact: true });
  expect(at(2)).toEqual({ orderWidth: null, columns: 3, compact: true });
});
