<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Test payment service</title>
    <link rel="icon" href="/static/logo.svg" type="image/svg+xml">
    <link rel="stylesheet" href="/static/pages.css">
    <link rel="stylesheet" href="/static/payments.css">
  </head>
  <body>
    <div class="page">
      <header class="row"><span class="brand">Test payment service</span><span class="badge info">Test mode</span></header>
      <main class="stack">
        <h1>Choose a result</h1>
        <p class="muted">This page takes the place of the card and SEPA form. No money moves.</p>
        <dl class="card payment-facts">
          <div><dt>Merchant</dt><dd>Luxkontor</dd></div>
          <div><dt>Order</dt><dd class="mono">{{ order_number }}</dd></div>
          <div class="total"><dt>Amount</dt><dd class="amount">{{ amount }}</dd></div>
        </dl>
        <form method="post" class="card stack">
          <div class="field">
            <button class="button" name="result" value="success">Pay</button>
            <p class="caption">Reports a success. The order is received.</p>
          </div>
          <div class="field">
            <button class="button danger" name="result" value="failure">Fail</button>
            <p class="caption">Reports a failure. The order is cancelled and the cart is restored.</p>
          </div>
          <div class="field">
            <button class="button secondary" name="result" value="abandon">Abandon</button>
            <p class="caption">Reports nothing. The order expires after 30 minutes.</p>
          </div>
        </form>
      </main>
    </div>
  </body>
</html>
