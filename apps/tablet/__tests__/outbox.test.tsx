import { faults } from "@sales-crm/offline/testing";
import { screen } from "@testing-library/react-native";

import {
  headOffice,
  launchAndSignIn,
  press,
  runningEngine,
  sendOrder,
  syncNow,
} from "@/testing/app";

async function orderMeeting(fault) {
  const { office, network, rep } = headOffice();
  const [customer, product] = [office.addCustomer(), office.addProduct()];
  await launchAndSignIn(rep);
  network.inject(fault, "/orders");
  await sendOrder(customer.id, product);
  await syncNow();
}

it("says that sending is delayed, not offline, while the server answers 503", async () => {
  await orderMeeting(faults.apiError(503, "unavailable", "The database is down."));
  await press("Outbox", "tab");
  expect(await screen.findByText("Sending is delayed – 1 item waiting")).toBeOnTheScreen();
  expect(
    await screen.findByText("The database is down. The tablet keeps trying."),
  ).toBeOnTheScreen();
});

it("offers neither Edit nor Retry when head office has another order with that id", async () => {
  await orderMeeting(faults.apiError(409, "id_conflict", "Head office has this order already."));
  await press("Outbox", "tab");
  await screen.findByText("Head office has this order already.");
  expect(screen.getByRole("button", { name: "View" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^(Edit|Retry)$/ })).toBeNull();
});

it("recovers from a crash by Try again, with the waiting order still there", async () => {
  await orderMeeting(faults.hang);
  const logged = jest.spyOn(console, "error").mockImplementation(() => {});
  const list = jest
    .spyOn(runningEngine().outbox, "list")
    .mockRejectedValue(new Error("Unreadable"));
  await press("Outbox", "tab");
  await screen.findByText("Something went wrong");
  list.mockRestore();
  logged.mockRestore();

  await press("Try again");
  await press("Outbox", "tab");
  expect(await screen.findByText("Queued")).toBeOnTheScreen();
});
