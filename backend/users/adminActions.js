/** Every administrator's action is recorded in the transaction that takes it. */
export const recordAdminAction = (tx, admin, action, targetId) =>
  tx.query(
    'INSERT INTO admin_actions (admin_id, action, target_id, created_at) VALUES ($1, $2, $3, $4)',
    [admin.id, action, targetId, tx.now],
  );
