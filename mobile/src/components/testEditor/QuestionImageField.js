import { View } from "react-native";
import { useAdapters } from "../../hooks/useApp.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button, ZoomableImage } from "../base/index.js";
import { PhotoButtons, useFormField } from "../forms/index.js";

/** A photo stays on the phone until the test is saved, so that adding one needs no connection. */
export function QuestionImageField({ form, getImageUrl }) {
  const { t } = useTranslation();
  const { files, createUuid } = useAdapters();
  const showToast = useToast();
  const urlField = useFormField({ form, name: "imageUrl" });
  const storedNameField = useFormField({ form, name: "storedImageName" });
  const url = getImageUrl({ imageUrl: urlField.value, storedImageName: storedNameField.value });

  function replaceImage(storedImageName) {
    urlField.setValue(null);
    storedNameField.setValue(storedImageName);
  }

  async function storeImage([image]) {
    const fileName = `question-${createUuid()}.jpg`;
    try {
      await files.storeFile(image.uri, fileName);
      replaceImage(fileName);
    } catch {
      showToast(t("testEditor.photoNotStored"));
    }
  }

  if (!url) {
    return <PhotoButtons onPick={storeImage} />;
  }
  return (
    <View>
      <ZoomableImage url={url} label={t("testEditor.photo")} />
      <Button
        label={t("testEditor.removePhoto")}
        icon="trash-outline"
        variant="text"
        tone="error"
        isCompact
        onPress={() => replaceImage(null)}
      />
    </View>
  );
}
