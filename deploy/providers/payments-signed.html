<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
<title>{{schoolName}}</title>
<body>
  <p>{{label}}: ₹{{amountRupees}}</p>
  <!-- Replace the script's address and the name ProviderCheckout with your provider's. -->
  <script src="https://provider.example/v1/checkout.js"></script>
  <script>
    new ProviderCheckout({
      key: "{{keyId}}",
      order_id: "{{orderId}}",
      amount: "{{amountPaise}}",
      currency: "INR",
      name: "{{schoolName}}",
      description: "{{label}}",
      callback_url: "{{returnUrl}}",
      redirect: true,
      webview_intent: true,
      modal: { ondismiss: () => location.assign("{{returnUrl}}") },
    }).open();
  </script>
</body>
