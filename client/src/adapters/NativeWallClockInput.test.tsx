import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { OverlayProvider } from "../components/overlays/OverlayProvider";
import { SchoolContext } from "../services/school";
import { NativeWallClockInput } from "./NativeWallClockInput";

jest.mock("@expo/vector-icons/MaterialIcons", () => "MaterialIcons");

const isAndroid = Platform.OS === "android";
const openDialog = jest.mocked(DateTimePickerAndroid.open);

test.each([
  ["date", "2027-03-28", new Date(2027, 2, 28, 12), new Date(2027, 9, 31, 0, 5), "2027-10-31"],
  ["time", "02:30", new Date(2025, 0, 15, 2, 30), new Date(2025, 0, 15, 21, 5), "21:05"],
])(
  "the %s picker opens at %s and returns the picked digits",
  (mode, value, expectedDate, pickedDate, expectedValue) => {
    const onChange = jest.fn();
    render(
      <SchoolContext value={{ timeZone: "Pacific/Auckland", currency: "EUR" }}>
        <OverlayProvider>
          <NativeWallClockInput mode={mode} label="Start" value={value} onChange={onChange} />
        </OverlayProvider>
      </SchoolContext>,
    );
    fireEvent.press(screen.getByRole("button", { name: /^Start/ }));

    const picker = isAndroid
      ? openDialog.mock.lastCall[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
    expect(picker).toMatchObject({ mode, value: expectedDate });
    act(() => picker.onValueChange({}, pickedDate));
    if (!isAndroid) fireEvent.press(screen.getByText("Done"));
    expect(onChange.mock.calls).toEqual([[expectedValue]]);
  },
);
