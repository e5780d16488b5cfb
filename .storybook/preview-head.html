<!-- Without an icon, the browser requests /favicon.ico and logs the 404 as an error. -->
<link rel="icon" href="data:," />
