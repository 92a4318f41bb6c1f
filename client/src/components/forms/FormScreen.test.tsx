import { amountSchema, createTextSchema, requestInstantSchema } from "@foyer/contract/core/fields";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, Text } from "react-native";
import * as z from "zod";
import { nativeFormsAdapters } from "../../adapters/forms";
import { AdaptersContext } from "../../adapters/useAdapters";
import { RequestError } from "../../services/requestError";
import { SchoolContext } from "../../services/school";
import { OverlayProvider } from "../overlays/OverlayProvider";
import { DateTimeField } from "./DateTimeField";
import { FormScreen } from "./FormScreen";
import { MoneyField } from "./MoneyField";
import { TextField } from "./TextField";
import { useSchemaForm } from "./useSchemaForm";

const Stack = createStackNavigator();
const onSubmit = jest.fn();
const schema = z.object({
  title: createTextSchema({ max: 20 }),
  price: amountSchema.nullish(),
  startsAt: requestInstantSchema.nullish(),
});

function HomeScreen() {
  return <Text>Home screen</Text>;
}

function SampleFormScreen({ navigation }) {
  const form = useSchemaForm({
    schema,
    defaultValues: { title: "" },
    onSubmit,
    onSuccess: () => navigation.goBack(),
  });
  return (
    <FormScreen form={form} submitLabel="Save">
      <TextField form={form} name="title" label="Title" />
      <MoneyField form={form} name="price" label="Price" />
      <DateTimeField form={form} name="startsAt" label="Starts" />
    </FormScreen>
  );
}

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole("button", { name })));
}

function fillField(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function pickValue(name, localDate) {
  await pressButton(name);
  const pickerProps =
    Platform.OS === "ios"
      ? screen.UNSAFE_getByType(DateTimePicker).props
      : jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
  await act(async () => pickerProps.onValueChange({}, localDate));
  if (Platform.OS === "ios") await pressButton("Done");
}

beforeEach(async () => {
  jest.useFakeTimers();
  onSubmit.mockReset();
  render(
    <AdaptersContext value={nativeFormsAdapters}>
      <SchoolContext value={{ timeZone: "Europe/Paris", currency: "EUR" }}>
        <OverlayProvider>
          <NavigationContainer
            initialState={{ index: 1, routes: [{ name: "Home" }, { name: "Form" }] }}
          >
            <Stack.Navigator screenOptions={{ headerShown: false, animation: "none" }}>
              <Stack.Screen name="Home" component={HomeScreen} />
              <Stack.Screen name="Form" component={SampleFormScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </OverlayProvider>
      </SchoolContext>
    </AdaptersContext>,
  );
  await fillField("Title", "Gala");
});

afterEach(() => jest.useRealTimers());

test("submits cents and an instant in the school's time zone, then leaves without asking", async () => {
  await fillField("Price", " 1 200,50 ");
  await pickValue(/^Starts, date/, new Date(2027, 6, 2, 12));
  await pickValue(/^Starts, time/, new Date(2025, 0, 15, 21, 30));
  await pressButton("Save");

  expect(onSubmit.mock.calls).toEqual([
    [{ title: "Gala", price: 120050, startsAt: "2027-07-02T19:30:00.000Z" }],
  ]);
  expect(screen.getByText("Home screen")).toBeTruthy();
});

test("refuses an ambiguous amount, a date with no time and a skipped time in optional fields", async () => {
  await fillField("Price", "1,234");
  await pickValue(/^Starts, date/, new Date(2027, 2, 28, 12));
  await pressButton("Save");
  expect(screen.getByText(/“1,234” could mean thousands or decimals/)).toBeTruthy();
  expect(screen.getByText("Choose both a date and a time")).toBeTruthy();

  await pickValue(/^Starts, time/, new Date(2025, 0, 15, 2, 30));
  expect(screen.getByText(/The clocks go forward/)).toBeTruthy();
  expect(onSubmit).not.toHaveBeenCalled();
});

test("calls onSubmit once on a double tap", async () => {
  onSubmit.mockReturnValue(new Promise(() => {}));
  const button = screen.getByRole("button", { name: "Save" });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test("shows server errors for mounted and unmounted fields, and still guards the text", async () => {
  const fields = { title: "This title is taken", status: "Publish it first" };
  onSubmit.mockRejectedValue(
    new RequestError(400, { code: "invalid_value", message: "Refused", fields }),
  );
  await pressButton("Save");
  expect(screen.getByText("This title is taken")).toBeTruthy();
  expect(screen.getByText("Publish it first")).toBeTruthy();

  await pressButton("Back");
  await pressButton("Keep editing");
  expect(screen.getByLabelText("Title").props.value).toBe("Gala");
  await pressButton("Back");
  await pressButton("Discard");
  expect(screen.getByText("Home screen")).toBeTruthy();
});
