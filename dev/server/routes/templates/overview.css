.overview {
  max-width: 76rem;
  gap: 36px;
  padding-bottom: 48px;
}
nav a {
  padding: 13px 4px;
}
#error {
  position: sticky;
  top: 8px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(28rem, 100%), 1fr));
  gap: 36px 24px;
}
/* A scanner needs a white quiet zone in the dark theme too. */
.labels img {
  width: 100%;
  height: 176px;
  border-radius: 12px;
  background: #ffffff;
  object-fit: scale-down;
}
.labels .caption {
  margin-top: 4px;
}
.table-card {
  padding: 0;
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 10px 16px;
  text-align: left;
}
td {
  border-top: 1px solid var(--border);
}
.actions {
  display: flex;
  gap: 8px;
}
summary {
  cursor: pointer;
}
.mail-text {
  margin-top: 12px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
