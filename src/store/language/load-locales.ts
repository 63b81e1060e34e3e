// Runs in a worker. The first amount or date takes a browser long to format, as it loads its list
// of locales. Chromium's threads share that list, so this spares the one that draws the app.
new Intl.NumberFormat('en-IN').format(0);
new Intl.DateTimeFormat('en-IN', { month: 'short', timeZone: 'Asia/Kolkata' }).format(0);
close();
