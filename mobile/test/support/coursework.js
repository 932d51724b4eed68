import { screen } from "@testing-library/react-native";
import { pressButton, typeText } from "./app.js";

/** Presses the camera button and waits until the photo is attachment `number`. */
export async function attachPhoto(number = 1) {
  await pressButton("Take photo");
  await screen.findByRole("button", { name: `Remove Photo ${number}` });
}

/** Posts a Physics doubt from the student's Doubts tab, and waits until the tab is shown again. */
export async function askDoubt(text) {
  await pressButton("Ask a doubt");
  await attachPhoto();
  await pressButton("Physics", { role: "radio" });
  await typeText("Where are you stuck? (optional)", text);
  await pressButton("Post doubt");
  await screen.findByRole("button", { name: "Ask a doubt" });
}

export async function sendChatText(text) {
  await typeText("Write a message", text);
  await pressButton("Send");
}
