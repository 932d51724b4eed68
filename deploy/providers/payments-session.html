<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
<title>{{schoolName}}</title>
<body>
  <p>{{label}}: ₹{{amountRupees}}</p>
  <!-- Replace the script's address and the name ProviderCheckout with your provider's. -->
  <script src="https://provider.example/js/v3/checkout.js"></script>
  <script>
    ProviderCheckout({ mode: "production" }).checkout({ paymentSessionId: "{{checkoutToken}}" });
  </script>
</body>
