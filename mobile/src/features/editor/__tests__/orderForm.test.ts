import { editTransportCallable } from "@tallyway/domain/callables/transports";
import { mergeOrder } from "@tallyway/domain/transports/mergeOrder";
import { normalizeStops } from "@tallyway/domain/transports/normalizeStops";
import { act, renderHook } from "@testing-library/react-native";
import { buildBundle, buildStopRequest, NOW } from "../../../../../tests/support/domainFixtures";
import { requestConfirmation } from "../../../components/feedback/confirmation";
import { callServer } from "../../../services/firebase/callServer";
import { ServerError } from "../../../services/firebase/serverError";
import { useOrderEditor } from "../hooks/useOrderEditor";
import { buildOrderValues, orderFormSchema } from "../orderForm";
import { setStopTimeZone } from "../timeZones";

jest.mock("../../../components/feedback/confirmation", () => ({ requestConfirmation: jest.fn() }));
jest.mock("../../../components/feedback/toast", () => ({ showToast: jest.fn() }));
jest.mock("../../../navigation/useAppNavigation", () => ({
  useAppNavigation: () => ({ goBack: jest.fn(), replace: jest.fn() }),
}));
jest.mock("../../../services/firebase/callServer", () => ({ callServer: jest.fn() }));

function buildTimedBundle() {
  return buildBundle({
    stops: [
      buildStopRequest("pickup", { window_from: "2027-01-07T08:00:30" }),
      buildStopRequest("delivery", { external_id: "S2" }),
    ],
  });
}

/** Applies form `values` to `bundle` as the server does. */
function applyValues(bundle, values) {
  const { reference, stops } = orderFormSchema.parse(values);
  const input = editTransportCallable.inputSchema.parse({
    transport_id: bundle.transport.id,
    revision: 0,
    reference,
    stops,
  });
  return mergeOrder(
    bundle,
    { reference, stops: normalizeStops(input.stops, "UTC").stops },
    NOW,
    () => "new-id",
  ).state;
}

function renderEditor(bundle) {
  const storage = { saveDraft: jest.fn(), clearDraft: jest.fn() };
  const view = renderHook(
    (stored) =>
      useOrderEditor({
        carrierId: "carrier-1",
        stored,
        storedValues: buildOrderValues(stored),
        draft: null,
        ...storage,
      }),
    { initialProps: bundle },
  );
  return { ...view, ...storage };
}

beforeEach(() => callServer.mockReset());

test("saving an untouched form changes nothing", () => {
  const bundle = buildTimedBundle();
  expect(applyValues(bundle, buildOrderValues(bundle))).toBe(bundle);
});

test("learned coordinates stay with their address and do not follow a new one", () => {
  const bundle = buildTimedBundle();
  for (const stop of bundle.stops) stop.coordinates_source = "learned";
  const values = buildOrderValues(bundle);
  values.stops[1].address = "Ankerkade 5, Venlo";
  expect(applyValues(bundle, values).stops).toMatchObject([{ lat: 51.2637 }, { lat: null }]);
});

test("another time zone keeps the typed clock time", () => {
  const { result } = renderEditor(buildTimedBundle());
  act(() => setStopTimeZone(result.current.form, 0, "Europe/London"));
  expect(result.current.form.getValues("stops.0")).toMatchObject({
    time_zone: "Europe/London",
    window_from: "2027-01-07T08:00:30.000Z",
  });
});

test("a failed save shows its cause and keeps the draft", async () => {
  const { result, saveDraft, clearDraft } = renderEditor(buildTimedBundle());
  callServer.mockRejectedValue(new ServerError("unavailable", "No connection"));
  act(() => result.current.form.setValue("reference", "TR-2"));
  await act(() => result.current.submitOrder());
  expect(result.current.errorMessage).toMatch("can't be reached");
  expect(saveDraft.mock.lastCall[0].values.reference).toBe("TR-2");
  expect(clearDraft).not.toHaveBeenCalled();
});

test("an assignment during editing is no conflict, but another edit needs confirmation", async () => {
  const bundle = buildTimedBundle();
  const { result, rerender } = renderEditor(bundle);
  rerender({ ...bundle, transport: { ...bundle.transport, revision: 1, driver_id: "driver-2" } });
  expect(result.current.hasConflict).toBe(false);

  rerender({ ...bundle, transport: { ...bundle.transport, revision: 2, reference: "TR-3" } });
  requestConfirmation.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  await act(() => result.current.submitOrder());
  expect(callServer).not.toHaveBeenCalled();
  await act(() => result.current.submitOrder());
  expect(callServer).toHaveBeenCalledWith(
    editTransportCallable,
    expect.objectContaining({ reference: "TR-1", revision: 2 }),
  );
});
