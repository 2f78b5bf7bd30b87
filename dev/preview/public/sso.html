<!doctype html>
<meta charset="utf-8" />
<title>Cipresso</title>
<script>
  new BroadcastChannel('sso-redirect').postMessage(location.href);
  close();
</script>
