import { SECOND_MS } from "@frontbench/shared/time.js";
import { useMutation } from "@tanstack/react-query";
import { refreshResources, removeCachedItem, setCachedData } from "../../services/cacheUpdates.js";
import { useAccount } from "../useAccount.js";
import { useServerPages, useServerQuery } from "../useServerQuery.js";

// The socket is closed while the user is in a UPI app, so a change frame can be missed.
const STATUS_REFRESH_INTERVAL_MS = 5 * SECOND_MS;

const resource = "fees";
const SURPLUS_PAYMENTS = { resource, path: "/surplus-payments" };
const getPaymentQuery = (id) => ({ resource, path: `/payments/${id}`, isPersisted: false });

export const usePayment = (id) =>
  useServerQuery({ ...getPaymentQuery(id), refetchInterval: STATUS_REFRESH_INTERVAL_MS });
export const useSurplusPayments = () => useServerPages(SURPLUS_PAYMENTS);

/** A step of an online payment waits for the gateway and is safe to repeat, so it has no idempotency key. */
function usePaymentStep(sendRequest, onSuccess) {
  const { httpClient, queryClient } = useAccount();
  return useMutation({
    mutationFn: (variables) => sendRequest(httpClient, variables),
    onSuccess(payment) {
      setCachedData(queryClient, getPaymentQuery(payment.id), payment);
      onSuccess?.(payment);
    },
    onSettled: () => refreshResources(queryClient, [resource]),
  });
}

export const usePaymentStart = (feeDueId, onStarted) =>
  usePaymentStep((client) => client.post(`/fee-dues/${feeDueId}/payments`), onStarted);

/** `mutate` takes the {status, paymentId, signature} with which the checkout page returned. */
export function usePaymentCompletion(id) {
  return usePaymentStep((client, { status, paymentId: gatewayPaymentId, signature }) => {
    if (status === "paid") {
      return client.post(`/payments/${id}/verify`, { gatewayPaymentId, signature });
    }
    return client.post(`/payments/${id}/${status === "unknown" ? "settle" : "cancel"}`);
  });
}

export const RECORD_REFUND = {
  resources: [resource],
  sendRequest: (client, id) => client.post(`/surplus-payments/${id}/refund`),
  updateCache: (queryClient, { id }) => removeCachedItem(queryClient, SURPLUS_PAYMENTS, id),
};
