const STYLES = `
  body { margin: 0; padding: 24px; font: 16px/1.4 system-ui, sans-serif; background: #f7fafc; color: #1a202c; }
  main { max-width: 420px; margin: 32px auto; }
  section { margin: 16px 0; padding: 24px; border-radius: 16px; background: #fff; box-shadow: 0 2px 12px #1a202c14; }
  h1 { font-size: 20px; } h2 { margin: 0; font-size: 32px; } p { color: #5a677a; }
  button { width: 100%; height: 52px; margin-top: 12px; border: 1px solid #e2e8f0; border-radius: 14px; font: inherit;
    font-weight: 600; background: #fff; color: #c53030; }
  button[value='succeeded'] { border: 0; background: #2b6cb0; color: #fff; }`;

const OUTCOMES = {
  succeeded: 'Payment approved. Close this page to return to Bahari.',
  failed: 'Payment declined. Close this page to return to Bahari.',
};

function renderPayment({ paymentRef, amountEgp, method, status }) {
  const form = `
    <form method="post" action="?${new URLSearchParams({ paymentRef })}">
      <button name="status" value="succeeded">Approve payment</button>
      <button name="status" value="failed">Decline payment</button>
    </form>`;
  return `
    <section>
      <p>Bahari deposit by ${method}</p>
      <h2>EGP ${amountEgp.toLocaleString('en')}</h2>
      ${status === 'pending' ? form : `<p role="status">${OUTCOMES[status]}</p>`}
    </section>`;
}

/** Returns the fake gateway's HTML page, on which a developer approves or declines `payments`. */
export function renderCheckoutPage(payments) {
  return `<!doctype html>
    <html lang="en">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <link rel="icon" href="data:,">
      <title>Test gateway</title>
      <style>${STYLES}</style>
      <main>
        <h1>Test gateway</h1>
        <p>No money moves here.</p>
        ${payments.map(renderPayment).join('') || '<section>No payment is waiting.</section>'}
      </main>
    </html>`;
}
