<ul>
  <li>You are signed out on every phone, and your access codes stop working.</li>
  <li>Properties that you have reserved but not yet leased go back to the platform.</li>
  <li>Your visits, contact details, usage data and diagnostics are erased.</li>
  <li>
    <strong>Leases and payouts stay on record</strong>, with the name and payout account they are owed to. So
    does the log of the doors for which you were given a code, with your name.
  </li>
</ul>
