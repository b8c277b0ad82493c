/* src/platform/device/sharing.ts passes the same page size and margin to the phone's printer. */
@page {
  size: A4 landscape;
  margin: 36pt;
  @bottom-right {
    content: counter(page) ' / ' counter(pages);
    font:
      8pt Helvetica,
      Arial,
      sans-serif;
    color: #4a5870;
  }
}
body {
  margin: 0;
  font:
    9pt/1.3 Helvetica,
    Arial,
    sans-serif;
  font-variant-numeric: tabular-nums;
  color: #0f1d36;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  padding-bottom: 6pt;
  border-bottom: 2pt solid #007c91;
}
header span {
  font-size: 11pt;
  font-weight: bold;
  color: #007c91;
}
h1,
h2 {
  font-family: Georgia, serif;
}
h1 {
  margin: 0;
  font-size: 22pt;
}
h2 {
  margin: 16pt 0 2pt;
  font-size: 13pt;
  break-after: avoid;
}
dl {
  display: flex;
  justify-content: space-between;
  gap: 12pt;
  margin: 10pt 0;
}
dt,
th,
small {
  font-size: 8pt;
  color: #4a5870;
}
dd {
  margin: 0;
  font-size: 10pt;
  font-weight: bold;
}
small {
  display: block;
}
table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
}
thead {
  display: table-header-group;
  break-inside: avoid;
  break-after: avoid;
}
tbody {
  border-bottom: 0.5pt solid #c9d1de;
  break-inside: avoid;
}
th,
td {
  box-sizing: border-box;
  padding: 3pt 5pt;
  text-align: left;
  vertical-align: top;
}
th {
  border-bottom: 1pt solid #0f1d36;
  vertical-align: bottom;
}
.totals div {
  flex: 1;
  padding: 7pt 10pt;
  border-radius: 4pt;
  background: #edf3f7;
}
.totals dd {
  font-size: 16pt;
}
.breakdown {
  display: flex;
  gap: 12pt;
}
.breakdown div {
  flex: 1;
}
.name {
  width: 40%;
}
.narrow {
  width: 8.5%;
}
.wide {
  width: 23%;
}
.number {
  padding-right: 10pt;
  text-align: right;
}
.remarks td {
  padding-top: 0;
}
.notes {
  font-style: italic;
  white-space: pre-wrap;
}
.badge {
  display: inline-block;
  margin: 0 3pt 2pt 0;
  padding: 0 4pt;
  border: 0.75pt solid;
  border-radius: 3pt;
  font-size: 8pt;
  color: #7a4b00;
}
.incident {
  color: #b3122f;
}
.subtotal {
  font-weight: bold;
  background: #edf3f7;
  break-before: avoid;
}
