import { shiftDay } from "@sales-crm/domain";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AppState } from "react-native";

import { headOffice, launchAndSignIn, press, runningEngine, syncNow, type } from "@/testing/app";
import { device } from "@/testing/device";

async function atCustomer(setUp = () => {}) {
  const { server, office, rep } = headOffice();
  const customer = office.addCustomer({ name: "Harbour Stores" });
  setUp(office);
  await launchAndSignIn(rep);
  await act(async () => router.push(`/customers/${customer.id}`));
  return { server, customer, disk: [...device.disks.values()][0] };
}

it("saves the answer that a profile wheel was turned to", async () => {
  const { server } = await atCustomer((office) => {
    office.addQuestion({ text: "Shop size" });
    office.addQuestion({ text: "Shelf space" });
  });
  await press("Profile");
  const wheel = await screen.findByLabelText("Shop size");
  await act(async () =>
    fireEvent(wheel, "change", { nativeEvent: { newValue: "Large", newIndex: 3 } }),
  );
  await press("Save");
  await screen.findByText("Profile saved");
  await syncNow();
  expect(server.list("profileAnswers")).toMatchObject([{ answer: "Large" }]);
});

it("keeps a call's notes when the tablet is full, and stores the call before asking for the next", async () => {
  const { customer, disk } = await atCustomer((office) =>
    office.updateSettings({ io83NextCallPrompt: true }),
  );
  const calls = () => runningEngine().calls.recent(customer.id, 5);
  const notes = "Wants the spring range. 好";
  await press("Record Call");
  await type("Notes", notes);
  disk.fillAtOutbox();
  await press("Save");
  await screen.findByText(/This tablet could not save that/);
  expect(await calls()).toEqual([]);

  disk.makeRoom();
  await press("Save");
  await screen.findByText("When will you call next?");
  expect(await calls()).toMatchObject([{ notes, nextCallDate: null }]);
  await press("Skip");
  expect(screen.queryByText("When will you call next?")).toBeNull();
});

it("opens on the new day's plan after a night in the background", async () => {
  const { customer } = await atCustomer();
  const { journeys, clock } = runningEngine();
  await act(() => journeys.add(shiftDay(clock.today(), 1), customer.id));
  await press("Back");
  await screen.findByText("No calls planned – add a customer");

  const morning = new Date(`${shiftDay(clock.today(), 1)}T08:00`).getTime();
  const now = jest.spyOn(Date, "now").mockReturnValue(morning);
  clock.setByServer(new Date(morning).toISOString());
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener("active");
  });
  expect(await screen.findByLabelText(/^1\. Harbour Stores/)).toBeVisible();
  now.mockRestore();
});
