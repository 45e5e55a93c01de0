<h1>Check your email</h1>
<p>
  If <strong>$email</strong> has a Callwrap account, we sent it a 6-digit code. It works for
  $code_lifetime_minutes minutes.
</p>
<form method="post">
  <input name="email" type="hidden" value="$email" />
  <input name="token" type="hidden" value="$token" />
  <label for="code">Code</label>
  <input
    id="code"
    name="code"
    inputmode="numeric"
    autocomplete="one-time-code"
    maxlength="20"
    aria-describedby="error hint"
    required
    autofocus
  />
  <p id="error" role="alert">$error</p>
  <p id="hint">This deletes your account and everything in it. It can’t be undone.</p>
  <button class="destructive">Delete everything</button>
</form>
<a href="delete-account">Get a new code or change the email</a>
