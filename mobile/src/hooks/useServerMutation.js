import { useEffect, useRef, useState } from "react";
import { sendMutation } from "../services/mutations.js";
import { useAccount } from "./useAccount.js";
import { useConfirmation } from "./useConfirmation.js";
import { useErrorText } from "./useErrorText.js";
import { useToast } from "./useToast.js";
import { useTranslation } from "./useTranslation.js";

const IDLE_STATE = { isPending: false, isUnconfirmed: false, uploadProgress: null };

function useIsMountedRef() {
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return isMountedRef;
}

/**
 * Sends `mutation` (see mutations.js) on `mutate(variables)`, after the optional `confirmation` (see useConfirmation).
 * A failure is a toast unless `onError` is given, and so is `isUnconfirmed` unless the caller `rendersUnconfirmed`.
 * An outcome that arrives after the component has unmounted calls neither callback, and is always a toast.
 */
export function useServerMutation(mutation, { confirmation, onSuccess, onError, rendersUnconfirmed = false } = {}) {
  const account = useAccount();
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const isMountedRef = useIsMountedRef();
  // Set while a write is pending. A ref, because a second tap can precede the next render.
  const abortControllerRef = useRef(null);
  const [state, setState] = useState(IDLE_STATE);

  function reportError(error) {
    if (!isMountedRef.current) {
      showToast(t("save.failed", { reason: getErrorText(error) }));
    } else if (onError) {
      onError(error);
    } else {
      showToast(getErrorText(error));
    }
  }

  async function sendVariables(variables) {
    let wasUnconfirmed = false;

    function reportUnconfirmedWrite() {
      wasUnconfirmed = true;
      setState({ ...IDLE_STATE, isPending: true, isUnconfirmed: true });
      if (!rendersUnconfirmed || !isMountedRef.current) {
        showToast(t("save.unconfirmed"));
      }
    }

    function reportSuccess(result) {
      if (wasUnconfirmed || !isMountedRef.current) {
        showToast(t("save.confirmed"));
      }
      return isMountedRef.current && onSuccess?.(result, variables);
    }

    abortControllerRef.current = new AbortController();
    setState({ ...IDLE_STATE, isPending: true });
    const options = {
      signal: abortControllerRef.current.signal,
      onUploadProgress: (uploadProgress) => setState({ ...IDLE_STATE, isPending: true, uploadProgress }),
      onUnconfirmed: reportUnconfirmedWrite,
    };
    await sendMutation(account, mutation, variables, options)
      .finally(() => {
        abortControllerRef.current = null;
        setState(IDLE_STATE);
      })
      .then(reportSuccess, reportError);
  }

  return {
    ...state,
    /** Resolves when the outcome has been reported, and never rejects for a failed write. */
    async mutate(variables) {
      const isConfirmed = !confirmation || (await requestConfirmation(confirmation));
      if (isConfirmed && !abortControllerRef.current) {
        await sendVariables(variables);
      }
    },
    /** The write still succeeds if the server has already applied it. */
    cancelWrite: () => abortControllerRef.current?.abort(),
  };
}
