import { shiftDay } from "@sales-crm/domain";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { router } from "expo-router";
import { AppState, Linking, Platform } from "react-native";

import { setPreferences } from "@/stores/preferences";
import { headOffice, launchAndSignIn, press, runningEngine, syncNow, type } from "@/testing/app";
import { nativeCalendar } from "@/testing/calendar";

const ADDRESS = { address1: "4 Quay Street", town: "Whitby", postcode: "YO21 1AA" };

async function repWithCalendar(io69CalendarEnabled = true) {
  const { server, office, rep } = headOffice();
  office.updateSettings({ io69CalendarEnabled });
  const harbour = office.addCustomer({ code: "C001", name: "Harbour Stores", ...ADDRESS });
  const mill = office.addCustomer({ code: "C002", name: "Mill Kiosk" });
  await launchAndSignIn(rep);
  const today = runningEngine().clock.today();
  await act(() => runningEngine().journeys.add(today, mill.id));
  return { server, harbour, today };
}

const at = (day, hour) => ({
  startDate: new Date(`${day}T${hour}:00`).toISOString(),
  endDate: new Date(`${day}T${hour}:30`).toISOString(),
});

const switchDiary = async (on) => {
  const toggle = await screen.findByLabelText("Build from diary");
  await act(async () => fireEvent(toggle, "valueChange", on));
};

const expectStops = (...names) =>
  waitFor(() => {
    const stops = screen.queryAllByLabelText(/^\d+\. /);
    expect(stops.map(({ props }) => props.accessibilityLabel.split(",")[0])).toEqual(names);
  });

const returnToTheApp = () =>
  act(async () => {
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === "change") listener("active");
    }
  });

async function openEventForm(customer) {
  await act(async () => router.push(`/customers/${customer.id}`));
  await press("Add Calendar Event");
}

const realSystem = Platform.OS;

afterEach(() => {
  Platform.OS = realSystem;
  nativeCalendar.reset();
  AppState.addEventListener.mockClear();
  setPreferences({ diaryOn: false, calendarId: "" });
});

describe("adding an event", () => {
  it("Calendar features on", async () => {
    const { harbour } = await repWithCalendar();
    await openEventForm(harbour);
    await type("Start", "14:30");
    await type("Duration (minutes)", "45");
    await press("Save");
    await screen.findByText("Added to your calendar");

    const [event] = nativeCalendar.events;
    expect(nativeCalendar.events).toMatchObject([
      { title: "Visit Harbour Stores", location: "4 Quay Street, Whitby, YO21 1AA" },
    ]);
    expect(new Date(event.startDate).toTimeString()).toMatch(/^14:30:00/);
    expect(Date.parse(event.endDate) - Date.parse(event.startDate)).toBe(45 * 60_000);
  });

  it("makes a stop of it, though its location holds no code", async () => {
    const { harbour, today } = await repWithCalendar();
    await switchDiary(true);
    await openEventForm(harbour);
    await press("Save");
    await screen.findByText("Added to your calendar");
    await press("Back");
    // The form opens on the next full hour, which after 23:00 is tomorrow.
    Object.assign(nativeCalendar.events[0], at(today, "10"));
    await returnToTheApp();
    await expectStops("1. Mill Kiosk", "2. Harbour Stores");
  });

  it("keeps what was typed through a bad time and through lost access", async () => {
    const { harbour } = await repWithCalendar();
    await openEventForm(harbour);
    await type("Title", "Range review");
    await type("Start", "25:00");
    await press("Save");
    await screen.findByText("Enter a 24-hour time such as 14:30");

    await type("Start", "9:00");
    nativeCalendar.access = "undetermined";
    await press("Save");
    await press("Reconnect calendar");
    await press("Save");
    await screen.findByText("Added to your calendar");
    expect(nativeCalendar.events).toMatchObject([{ title: "Range review" }]);
  });

  it("lets the rep pick a writable calendar on Android, which has no default", async () => {
    const { harbour } = await repWithCalendar();
    nativeCalendar.addCalendar("Holidays", { allowsModifications: false });
    const home = nativeCalendar.addCalendar("Home");
    Platform.OS = "android";
    await openEventForm(harbour);
    await press("Save");
    await screen.findByText("Choose a calendar");
    expect(screen.queryByText(/Holidays/)).toBeNull();

    await press("Home (Local)", "radio");
    await press("Save");
    await screen.findByText("Added to your calendar");
    expect(nativeCalendar.events).toMatchObject([{ calendarId: home.id }]);
  });

  it("says so when no calendar can be written to", async () => {
    const { harbour } = await repWithCalendar();
    nativeCalendar.calendars[0].allowsModifications = false;
    await openEventForm(harbour);
    expect(await screen.findByText("No calendar on this tablet takes new events")).toBeVisible();
  });
});

describe("the diary toggle", () => {
  it("asks for access, adds the events with a code, and lets the rep link the rest", async () => {
    const { server, today } = await repWithCalendar();
    nativeCalendar.access = "undetermined";
    const calendarEventId = nativeCalendar.addEvent({
      ...at(today, "09"),
      location: "c001, Whitby",
    });
    nativeCalendar.addEvent({ ...at(today, "11"), title: "Tasting", location: "C0012" });
    server.office.addCustomer({ code: "C003", name: "Abbey Deli" });
    await syncNow();

    await switchDiary(true);
    await expectStops("1. Mill Kiosk", "2. Harbour Stores");
    expect(
      within(await screen.findByLabelText("Unmatched")).getByText("11:00 · C0012"),
    ).toBeVisible();
    await press("Link Tasting to a customer");
    await press(/Abbey Deli/);
    await expectStops("1. Mill Kiosk", "2. Harbour Stores", "3. Abbey Deli");
    expect(screen.queryByText("Unmatched")).toBeNull();

    await syncNow();
    expect(server.list("journeys")[0].stops).toMatchObject([
      { sequence: 1, source: "manual" },
      { sequence: 2, source: "diary", calendarEventId },
      { sequence: 3, source: "diary" },
    ]);

    await press("Move or remove Harbour Stores");
    await press("Unlink from the event");
    await expectStops("1. Mill Kiosk", "2. Abbey Deli");
    await switchDiary(false);
    await expectStops("1. Mill Kiosk");
  });

  it("gives a weekly event, whose occurrences share an id, one stop each week", async () => {
    const { today } = await repWithCalendar();
    for (const days of [-7, 0, 7]) {
      nativeCalendar.addEvent({
        id: "weekly",
        location: "C001",
        ...at(shiftDay(today, days), "09"),
      });
    }
    await switchDiary(true);
    await expectStops("1. Mill Kiosk", "2. Harbour Stores");
    await press("Next day");
    await screen.findByText("No calls planned – add a customer");
    for (let day = 2; day <= 7; day++) await press("Next day");
    await expectStops("1. Harbour Stores");
  });

  it.each(["writeOnly", "denied"])(
    "falls back to manual stops when access becomes %s",
    async (access) => {
      const { today } = await repWithCalendar();
      nativeCalendar.addEvent({ ...at(today, "09"), location: "C001" });
      await switchDiary(true);
      await expectStops("1. Mill Kiosk", "2. Harbour Stores");

      nativeCalendar.access = access;
      await returnToTheApp();
      await expectStops("1. Mill Kiosk");
      const openSettings = jest.spyOn(Linking, "openSettings").mockClear().mockResolvedValue();
      await press("Reconnect calendar");
      expect(openSettings).toHaveBeenCalledTimes(1);

      nativeCalendar.access = "full";
      await returnToTheApp();
      await expectStops("1. Mill Kiosk", "2. Harbour Stores");
      expect(screen.queryByText("Reconnect calendar")).toBeNull();
    },
  );

  it("keeps the manual stops when the rep refuses access", async () => {
    await repWithCalendar();
    Object.assign(nativeCalendar, { access: "undetermined", answer: "denied" });
    await switchDiary(true);
    await screen.findByText("Reconnect calendar");
    await expectStops("1. Mill Kiosk");
  });
});

it("connects the calendar from Settings, and asks only when told to", async () => {
  nativeCalendar.access = "undetermined";
  await repWithCalendar();
  await press("Settings", "tab");
  await screen.findByText("Not connected");
  await press("Reconnect calendar");
  expect(await screen.findByText("Connected")).toBeVisible();
});

it("never touches the calendar while IO69 is off", async () => {
  const { harbour } = await repWithCalendar(false);
  await act(async () => setPreferences({ diaryOn: true }));
  await expectStops("1. Mill Kiosk");
  await press("Settings", "tab");
  await screen.findByText("Set by head office");
  await act(async () => router.push(`/customers/${harbour.id}/event`));
  await screen.findByText("Head office has turned calendar features off");
  expect(nativeCalendar.calls).toBe(0);
});
