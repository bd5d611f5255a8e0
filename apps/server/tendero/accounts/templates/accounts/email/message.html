<!doctype html>
{# Mail clients drop style sheets and flex layout, so this template uses tables and inline styles. #}
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #F2F4F6;">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
      style="max-width: 520px; table-layout: fixed; overflow-wrap: break-word; color: #13293D;
        font: 16px/24px Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;">
      <tr>
        <td style="padding: 20px 24px; border-radius: 12px 12px 0 0; background: #18435A; color: #FFFFFF;
          font-size: 20px; font-weight: 700;">Tendero</td>
      </tr>
      <tr>
        <td style="padding: 24px; border-radius: 0 0 12px 12px; background: #FFFFFF;">
          <h1 style="margin: 0 0 16px; font-size: 24px; line-height: 30px;">{{ content.subject }}</h1>
          <p style="margin: 0 0 8px;">{{ greeting }}</p>
          <p style="margin: 0 0 24px;">{{ content.body }}</p>

          {% if content.action_url %}
            <a href="{{ content.action_url }}"
              style="display: block; padding: 12px 16px; border-radius: 12px; background: #18435A; color: #FFFFFF;
                font-weight: 600; text-align: center; text-decoration: none;">{{ content.action_label }}</a>
          {% endif %}

          {% if content.invite_code %}
            <div style="padding: 16px; border-radius: 12px; background: #DCEAF3; color: #18435A; text-align: center;">
              <div style="font-size: 14px;">{{ texts.invite_code }}</div>
              <b style="font-size: 28px; line-height: 40px; letter-spacing: 3px;">{{ content.invite_code }}</b>
            </div>
          {% endif %}

          {% if content.orders %}
            <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
              style="table-layout: fixed; border-top: 1px solid #E1E6EB;">
              {% for order in content.orders %}
                <tr>
                  <td style="padding: 12px 0; border-bottom: 1px solid #E1E6EB;">
                    <div style="font-weight: 600;">{{ order.customer_name }}</div>
                    <div style="color: #526879; font-size: 14px; line-height: 20px;">#{{ order.number }}</div>
                  </td>
                  <td align="right" width="88" style="border-bottom: 1px solid #E1E6EB;">
                    <span style="padding: 4px 8px; border-radius: 12px; background: #FFF1D1; color: #7F5200;
                      font-size: 12px; font-weight: 600;">{{ texts.pending }}</span>
                  </td>
                </tr>
              {% endfor %}
            </table>
          {% endif %}
          {% if content.unlisted_orders_label %}
            <p style="margin: 12px 0 0; font-weight: 600;">{{ content.unlisted_orders_label }}</p>
          {% endif %}

          <p style="margin: 24px 0 0; color: #526879; font-size: 14px; line-height: 20px;">{{ content.note }}</p>
          {% if content.action_url %}
            <p style="margin: 16px 0 0; color: #526879; font-size: 12px; line-height: 16px;">
              {{ texts.link_fallback }}<br>
              <a href="{{ content.action_url }}"
                style="color: #18435A; word-break: break-all;">{{ content.action_url }}</a>
            </p>
          {% endif %}
        </td>
      </tr>
      <tr>
        <td align="center" style="padding: 16px; color: #526879; font-size: 12px;">Tendero · {{ texts.tagline }}</td>
      </tr>
    </table>
  </body>
</html>
