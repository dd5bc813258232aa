.container {
  container-type: inline-size;
}

.table {
  width: 100%;
  border-collapse: collapse;
  color: var(--textSecondary);
  font-size: var(--mantine-font-size-sm);
}

.table th,
.table td {
  padding: 12px 16px;
  text-align: start;
}

.table th {
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
}

.table td {
  overflow-wrap: anywhere;
}

.table tbody tr {
  border-top: 1px solid var(--border);
}

.table .actions {
  width: 52px;
  padding: 8px;
}

@container (max-width: 600px) {
  .table thead {
    display: none;
  }

  .table tbody tr {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: center;
    gap: 8px;
    padding: 12px 16px;
  }

  .table tbody tr:first-child {
    border-top: 0;
  }

  .table td {
    padding: 0;
  }

  .table td[data-header]:not(:first-child) {
    display: flex;
    grid-column: 1 / -1;
    justify-content: space-between;
    gap: 16px;
  }

  .table td[data-header]:not(:first-child)::before {
    flex: none;
    color: var(--textTertiary);
    content: attr(data-header);
  }

  .table .actions {
    grid-area: 1 / 2;
    width: auto;
    padding: 0;
  }
}
