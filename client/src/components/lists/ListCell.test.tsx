import { render, screen } from "@testing-library/react-native";
import { ListCell } from "./ListCell";

test("forwards a layout event only while the cell is mounted", () => {
  const onLayout = jest.fn();
  render(<ListCell testID="cell" index={3} onLayout={onLayout} />);
  const emitLayout = screen.getByTestId("cell").props.onLayout;
  emitLayout("before");
  screen.unmount();
  emitLayout("after");
  expect(onLayout.mock.calls).toEqual([["before"]]);
});
