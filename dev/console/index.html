<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Varða dev console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/console.css" />
    <script type="module" src="/dev/console.js"></script>
  </head>
  <body>
    <header>
      <h1>Varða dev console</h1>
      <output id="outcome"></output>
    </header>
    <main>
      <div>
        <section>
          <h2>Test logins</h2>
          <p>
            Each link is a phone of its own, so they can be open side by side. Anna and Björn are
            friends.
          </p>
          <nav>
            <a target="_blank" href="http://localhost:{{appPort}}/">New traveller</a>
            <a target="_blank" href="http://anna.localhost:{{appPort}}/?as=anna@example.test"
              >Anna</a
            >
            <a target="_blank" href="http://bjorn.localhost:{{appPort}}/?as=bjorn@example.test"
              >Björn</a
            >
          </nav>
        </section>
        <section>
          <h2>Clock</h2>
          <p>
            In Iceland it is <strong id="now"></strong>. Moving on runs all work that falls due.
          </p>
          <form id="clock">
            <button name="minutes" value="5">+5 min</button
            ><button name="minutes" value="15">+15 min</button>
            <button name="minutes" value="60">+1 hour</button
            ><button name="minutes" value="1440">+1 day</button>
          </form>
        </section>
        <section>
          <h2>Position and earthquakes</h2>
          <form id="spot">
            <label
              >Place, or latitude and longitude
              <input name="where" list="places" value="Akureyri" required
            /></label>
            <datalist id="places"></datalist>
            <label
              >Magnitude <input name="magnitude" type="number" step="0.1" value="3.4" required
            /></label>
            <button name="action" value="move">Put the phones here</button>
            <button name="action" value="quake">Inject a quake here</button>
            <button name="action" value="release" formnovalidate>Use the browser’s position</button>
          </form>
        </section>
        <section>
          <h2>Sample mails</h2>
          <form id="forward">
            <label
              >Booking
              <select name="name" id="samples"></select
            ></label>
            <label
              >Traveller’s sign-in address
              <input name="email" type="email" value="anna@example.test" required
            /></label>
            <button>Forward</button>
          </form>
        </section>
      </div>
      <section>
        <h2>Mailbox</h2>
        <p>Every mail that the server sends, sign-in codes too, newest first.</p>
        <div id="mails"></div>
      </section>
    </main>
  </body>
</html>
