<h1>Delete your account</h1>
<p>We’ll email you a code to confirm it’s you. Nothing is deleted until you enter it.</p>
<form method="post">
  <label for="email">Your account’s email</label>
  <input
    id="email"
    name="email"
    type="email"
    value="$email"
    autocomplete="email"
    aria-describedby="error hint"
    required
  />
  <p id="error" role="alert">$error</p>
  <p id="hint">Used Apple’s Hide My Email? Enter the address that Apple made for Callwrap.</p>
  <button>Email me a code</button>
</form>
<h2>Before you go</h2>
<ul>
  <li>Your profile, shoots, payments, expenses, contacts and files are deleted right away.</li>
  <li>It can’t be undone, so export what you need for taxes from the app first.</li>
  <li>Any Pro time you have left ends. Cancel a plan that renews where you bought it.</li>
  <li>Server backups hold a copy until they expire.</li>
</ul>
