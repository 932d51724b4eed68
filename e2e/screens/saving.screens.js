import { pressButton } from "../support/preview.js";

const CORS_HEADERS = { "access-control-allow-origin": "*" };

export const SCREENS = [
  {
    name: "unconfirmed",
    login: "admin",
    getPath: (school) => `/batches/${school.batches.class10A.id}/edit`,
    async preparePage({ page, t }) {
      await page.getByRole("textbox").first().fill("Class 10 Alpha");
      await page.route(/\/(batches|idempotency-keys)\//, (route) => route.abort());
      await pressButton(page, t("common.save"));
      await page.getByText(t("save.unconfirmed")).waitFor();
    },
  },
  {
    name: "update-required",
    login: "student",
    getPath: () => "/",
    async preparePage({ page, t }) {
      const json = { code: "APP_UPDATE_REQUIRED", details: { appUpdateUrl: "https://school.example/app" } };
      await page.route(/\/changes/, (route) => route.fulfill({ status: 426, headers: CORS_HEADERS, json }));
      await page.reload();
      await page.getByText(t("appUpdate.title")).waitFor();
    },
  },
];
