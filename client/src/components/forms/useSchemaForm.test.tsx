import { act, renderHook } from "@testing-library/react-native";
import { useFieldArray } from "react-hook-form";
import * as z from "zod";
import { getFormDraft } from "../../services/formDrafts";
import { useSchemaForm } from "./useSchemaForm";

jest.mock("./useDiscardGuard", () => ({ useDiscardGuard: jest.fn() }));

const onSubmit = jest.fn();

function usePollForm() {
  const form = useSchemaForm({
    schema: z.object({ text: z.string(), options: z.array(z.object({ label: z.string() })) }),
    defaultValues: { text: "", options: [{ label: "Disco" }] },
    draftName: "post",
    onSubmit,
  });
  useFieldArray({ control: form.control, name: "options" });
  return form;
}

test("a draft outlives its form and a failed submission, but not a successful one", async () => {
  const firstForm = renderHook(usePollForm);
  await act(async () => firstForm.result.current.setValue("text", "Theme?"));
  firstForm.unmount();

  const { result } = renderHook(usePollForm);
  onSubmit.mockRejectedValueOnce(new Error("refused"));
  await act(() => result.current.submitForm());
  expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ text: "Theme?" }));
  expect(getFormDraft("post").values).toMatchObject({ text: "Theme?" });

  // The form stays mounted, as it does on a phone during the closing animation.
  await act(() => result.current.submitForm());
  expect(getFormDraft("post")).toEqual({});
});
