import { render, screen } from "@testing-library/react-native";
import { addMinutes, buildBundle, NOW } from "../../../../../tests/support/domainFixtures";
import EstimateLine from "../components/EstimateLine";

jest.mock("@expo/vector-icons/Ionicons", () => () => null);

it.each([
  [0, /^ETA .* On time$/],
  [1, /^Following stop: ETA .* On time$/],
])("labels the estimate for stop index %d as %s", (stopIndex, expectedText) => {
  const { transport, stops } = buildBundle();
  const stopEstimate = {
    stop_id: stops[stopIndex].id,
    arrival_at: addMinutes(NOW, 30),
    grade: "on_time",
    source: "position",
  };
  const estimate = { computed_at: NOW, stops: [stopEstimate] };
  render(
    <EstimateLine
      transport={{ ...transport, estimate }}
      position={{ recorded_at: NOW }}
      now={NOW}
      isCompact
    />,
  );
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
