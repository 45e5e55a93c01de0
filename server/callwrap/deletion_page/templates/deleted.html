<h1>Your account was deleted</h1>
<p>We deleted <strong>$email</strong> and everything in it.</p>
<p>
  Each device where you’re signed in erases its copy the next time Callwrap is open and online.
  Uninstalling the app erases it too.
</p>
