import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { quantitySchema } from "@tallyway/domain/model/common";
import { act, fireEvent, render, screen, waitFor, within } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { shareAsync } from "expo-sharing";
import { Modal, Platform, RefreshControl, ScrollView, Share, TextInput } from "react-native";
import * as z from "zod";
import { createLazyScreen } from "../../navigation/createLazyScreen";
import { shareFile } from "../../services/files/shareFile";
import ConfirmationHost from "../ConfirmationHost";
import { requestConfirmation } from "../feedback/confirmation";
import { showToast } from "../feedback/toast";
import FormSelectField from "../form/FormSelectField";
import FormTextField from "../form/FormTextField";
import { useSchemaForm } from "../form/useSchemaForm";
import Screen from "../Screen";
import ShareLinkPanel from "../ShareLinkPanel";
import ToastHost from "../ToastHost";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import DateTimeField from "../ui/DateTimeField";
import Sheet from "../ui/Sheet";

const mockWriteFile = jest.fn();

jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");
jest.mock("react-native-qrcode-svg", () => "QRCode");
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: mockWriteFile,
  })),
}));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

afterEach(() => jest.useRealTimers());

test("a schema form shows translated errors and submits the parsed values", async () => {
  const schema = z.object({
    name: z.string().trim().min(2),
    quantity: z.string().transform(Number).pipe(quantitySchema),
    unit: z.enum(["kg"]),
  });
  const onSubmit = jest.fn();
  function Form() {
    const { control, handleSubmit } = useSchemaForm(schema, {
      defaultValues: { name: "", quantity: "1.2345" },
    });
    return (
      <>
        <FormTextField control={control} name="name" label="Name" />
        <FormTextField control={control} name="quantity" label="Quantity" />
        <FormSelectField
          control={control}
          name="unit"
          label="Unit"
          options={[{ value: "kg", label: "Kilograms" }]}
        />
        <Button label="Save" onPress={handleSubmit((values) => onSubmit(values))} />
      </>
    );
  }
  render(<Form />);
  const pressSave = () => act(async () => fireEvent.press(screen.getByRole("button", { name: "Save" })));

  await pressSave();
  expect(screen.getAllByRole("alert").map((alert) => alert.props.children)).toEqual([
    "Enter at least 2 characters.",
    "Check this entry.",
    "Choose an option.",
  ]);
  fireEvent.changeText(screen.getByLabelText("Name"), " Tiles ");
  fireEvent.changeText(screen.getByLabelText("Quantity"), "8");
  fireEvent.press(screen.getByRole("button", { name: "Unit: Choose" }));
  fireEvent.press(screen.getByRole("radio", { name: "Kilograms" }));
  await pressSave();
  expect(onSubmit.mock.calls).toEqual([[{ name: "Tiles", quantity: 8, unit: "kg" }]]);
});

test("a loading button ignores presses", () => {
  const onPress = jest.fn();
  render(<Button isLoading variant="main" label="Save" onPress={onPress} />);
  fireEvent.press(screen.getByRole("button", { name: "Save", busy: true }));
  expect(onPress).not.toHaveBeenCalled();
});

test("a confirmation is presented from the open sheet and supersedes an earlier one", async () => {
  render(
    <>
      <ConfirmationHost />
      <Sheet isVisible title="Assign" onClose={jest.fn()} />
    </>,
  );
  const results = [];
  act(() => {
    results.push(requestConfirmation({ title: "First", message: "", confirmLabel: "Block" }));
    results.push(requestConfirmation({ title: "Second", message: "", confirmLabel: "Reassign" }));
  });
  expect(screen.getAllByText("Second")).toHaveLength(1);
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === "ios" ? 1 : 2);
  fireEvent.press(within(screen.UNSAFE_getByType(Sheet)).getByRole("button", { name: "Reassign" }));
  expect(await Promise.all(results)).toEqual([false, true]);
});

test("on iOS a sheet waits for an open sibling, but not for its parent", () => {
  const renderSheets = (isFirstVisible) => (
    <>
      <Sheet isVisible={isFirstVisible} title="First" onClose={jest.fn()}>
        <Sheet isVisible title="Nested" onClose={jest.fn()} />
      </Sheet>
      <Sheet isVisible title="Sibling" onClose={jest.fn()} />
    </>
  );
  const listModalLabels = () => screen.UNSAFE_getAllByType(Modal).map((modal) => modal.props["aria-label"]);
  render(renderSheets(true));
  expect(listModalLabels()).toEqual(
    Platform.OS === "ios" ? ["First", "Nested"] : ["First", "Nested", "Sibling"],
  );
  screen.rerender(renderSheets(false));
  expect(listModalLabels()).toEqual(["Sibling"]);
});

test("on iOS a screen scrolls to a focused field that the keyboard covers", () => {
  const getFocusedInput = jest
    .spyOn(TextInput.State, "currentlyFocusedInput")
    .mockReturnValue({ measureLayout: (_ancestor, onSuccess) => onSuccess(0, 500, 300, 100) });
  render(<Screen title="Report incident" />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  for (const height of [700, 300]) fireEvent(scrollView, "layout", { nativeEvent: { layout: { height } } });
  expect(scrollView.instance.scrollTo.mock.calls).toEqual(Platform.OS === "ios" ? [[{ y: 316 }]] : []);
  getFocusedInput.mockRestore();
});

test.each([
  ["datetime", "2027-03-02T13:45:00.000Z"],
  ["date", "2027-03-01T22:00:00.000Z"],
])("the platform's %s picker returns an instant in the field's time zone", (mode, expected) => {
  const onChange = jest.fn();
  const pickedDate = new Date("2027-03-02T13:45:31.500Z");
  render(
    <DateTimeField
      label="Arrival"
      mode={mode}
      timeZone="Europe/Bucharest"
      value={null}
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByRole("button", { name: "Arrival: Choose" }));

  if (Platform.OS === "android") {
    for (const dialogMode of mode === "date" ? ["date"] : ["date", "time"]) {
      const [options] = DateTimePickerAndroid.open.mock.lastCall;
      expect(options).toMatchObject({ mode: dialogMode, timeZoneName: "Europe/Bucharest" });
      act(() => options.onValueChange({}, pickedDate));
    }
  } else {
    act(() => screen.UNSAFE_getByType("DateTimePicker").props.onValueChange({}, pickedDate));
    fireEvent.press(screen.getByRole("button", { name: "Done" }));
  }
  expect(onChange.mock.calls).toEqual([[expected]]);
});

test("a failed pull-to-refresh ends and shows a toast", async () => {
  jest.useFakeTimers();
  render(
    <>
      <Screen title="Transports" onRefresh={() => Promise.reject(new Error("unavailable"))} />
      <ToastHost />
    </>,
  );
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
  expect(screen.getByText(/can't be reached/)).toBeOnTheScreen();
});

test("a toast runs its action once", () => {
  jest.useFakeTimers();
  const onPress = jest.fn();
  render(<ToastHost />);
  act(() => showToast({ message: "New message", onPress }));
  fireEvent.press(screen.getByRole("button", { name: "Open" }));
  expect(onPress).toHaveBeenCalledTimes(1);
});

test("a screen recovers from a failed import and from a render error", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => undefined);
  const Content = jest.fn(() => {
    throw new Error("Render failed");
  });
  const loadScreen = jest
    .fn()
    .mockRejectedValueOnce(new Error("Import failed"))
    .mockResolvedValue({ default: Content });
  const LazyScreen = createLazyScreen(loadScreen);
  render(<LazyScreen />);

  fireEvent.press(await screen.findByRole("button", { name: "Try again" }));
  await waitFor(() => expect(Content).toHaveBeenCalled());
  Content.mockImplementation(() => <AppText>Recovered</AppText>);
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(screen.getByText("Recovered")).toBeOnTheScreen();
  expect(loadScreen).toHaveBeenCalledTimes(2);
  consoleError.mockRestore();
});

test("a link is copied and shared", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  render(<ShareLinkPanel url="https://app.example.test/register" message="Join us" />);
  fireEvent.press(screen.getByRole("button", { name: "Copy link" }));
  fireEvent.press(screen.getByRole("button", { name: "Share" }));
  await screen.findByRole("button", { name: "Copied" });
  expect(setStringAsync).toHaveBeenCalledWith("https://app.example.test/register");
  expect(share).toHaveBeenCalledWith({ message: "Join us\nhttps://app.example.test/register" });
});

test("a file is written to the cache and handed to the share sheet", async () => {
  await shareFile("data.json", "{}", "application/json");
  expect(mockWriteFile).toHaveBeenCalledWith("{}");
  expect(shareAsync).toHaveBeenCalledWith(
    "file:///cache/data.json",
    expect.objectContaining({ mimeType: "application/json" }),
  );
});
